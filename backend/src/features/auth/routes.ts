import type { FeaturePlugin } from "../../common/context";

export const authRoutes: FeaturePlugin = async () => {};

export const logoutRoutes: FeaturePlugin = async () => {};
