import type { FeaturePlugin } from "../../common/context";

export const nudgeRoutes: FeaturePlugin = async () => {};
