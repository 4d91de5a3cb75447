import type { FeaturePlugin } from "../../common/context";

export const friendRoutes: FeaturePlugin = async () => {};
