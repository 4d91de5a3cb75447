import type { FeaturePlugin } from "../../common/context";

export const userRoutes: FeaturePlugin = async () => {};
