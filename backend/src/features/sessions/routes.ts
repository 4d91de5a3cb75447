import type { FeaturePlugin } from "../../common/context";

export const sessionRoutes: FeaturePlugin = async () => {};
