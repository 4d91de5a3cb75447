import type { FeaturePlugin } from "../../common/context";

export const purchaseRoutes: FeaturePlugin = async () => {};

export const storeNotificationRoutes: FeaturePlugin = async () => {};
