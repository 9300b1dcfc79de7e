import { useEffect, useState } from 'react';

import type { Product } from '@/services/billing';
import { useServices } from '@/stores/stores-context';

interface ProductsResult {
  /** Null while loading; empty if the store is unreachable. */
  products: Product[] | null;
  reloadProducts(): void;
}

export function useProducts(): ProductsResult {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    if (products === null) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
