import type { FeaturePlugin } from "../../common/context";
import { DELETE_ACCOUNT_PAGE } from "./deleteAccountPage";
import { PRIVACY_PAGE } from "./privacyPage";

const PAGES = { "/privacy": PRIVACY_PAGE, "/delete-account": DELETE_ACCOUNT_PAGE };

export const pageRoutes: FeaturePlugin = async (app) => {
  for (const [path, html] of Object.entries(PAGES)) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.type("text/html; charset=utf-8").header("X-Frame-Options", "DENY").send(html),
    );
  }
};
