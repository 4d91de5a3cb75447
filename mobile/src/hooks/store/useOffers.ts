import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useProfile } from "@/hooks/profile/useProfile";
import { waitForStore } from "@/services/purchases/storeTimeout";
import { useQuery } from "@tanstack/react-query";
import type { ProductId } from "@unlatch/core/catalog/products";
import { useStore } from "zustand";
import { createOffer, type Offer } from "./storeView";

type Offers = { getOffer: (productId: ProductId) => Offer; reloadPrices: () => void };

export function useOffers(): Offers {
  const { billing, clock } = useRuntime().ports;
  const { ownedProductIds } = useProfile();
  const entries = useStore(useAccount().purchases.store);
  const products = useQuery({
    queryKey: ["storeProducts"],
    queryFn: () => waitForStore(clock, billing.listProducts()),
  });

  return {
    getOffer: (productId) =>
      createOffer(productId, {
        isOwned: ownedProductIds.includes(productId),
        entry: entries[productId],
        price: products.data?.find((product) => product.productId === productId)?.localizedPrice,
        isLoadingPrice: products.isFetching,
      }),
    reloadPrices: () => void products.refetch(),
  };
}
