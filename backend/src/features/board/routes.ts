import type { FeaturePlugin } from "../../common/context";

export const boardRoutes: FeaturePlugin = async () => {};
