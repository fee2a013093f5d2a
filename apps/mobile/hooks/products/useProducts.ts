import type { Product, ProductCosts, ProductSort, ProductsReport } from '@ffm/models';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { productService } from '@/services/entities/products';

export function useProductsReport(sort: ProductSort): Paged<ProductsReport> {
  return usePagedList({
    name: 'products',
    topics: ['sales', 'products'],
    params: sort,
    load: ({ filter, cursor }) => productService.list({ query: { ...filter, sort, cursor } }),
  });
}

export function useProduct(id: string): Loaded<Product> {
  return useServerData({
    name: 'product',
    topics: ['products'],
    params: id,
    load: () => productService.get({ params: { id } }),
  });
}

export function useSaveCosts(id: string): Write<ProductCosts, Product> {
  return useWrite(['products'], (body: ProductCosts) => productService.update({ params: { id }, body }));
}
