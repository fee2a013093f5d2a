import type { Transaction, TransactionInput, TransactionPage, TransactionQuery } from '@ffm/models';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList, type Paged } from '@/hooks/core/usePagedList';
import { useServerData, type Loaded } from '@/hooks/core/useServerData';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { transactionService } from '@/services/entities/transactions';
import { showToast } from '@/stores/overlays';
import { randomId } from '@/utils/randomId';

export type Narrowing = Pick<TransactionQuery, 'accountId' | 'direction'>;

export function useTransactionList(narrowing: Narrowing): Paged<TransactionPage> {
  return usePagedList({
    name: 'transactions',
    topics: ['ledger'],
    params: narrowing,
    load: ({ filter, cursor }) => transactionService.list({ query: { ...filter, ...narrowing, cursor } }),
  });
}

export function useTransaction(id: string): Loaded<Transaction> {
  return useServerData({
    name: 'transaction',
    topics: ['ledger'],
    params: id,
    load: () => transactionService.get({ params: { id } }),
  });
}

/** With no id, it adds an entry. Every try from one form carries the same new id, so the server saves it once. */
export function useSaveTransaction(id?: string): Write<TransactionInput, Transaction> {
  const [newId] = useState(() => randomId());
  return useWrite(['ledger'], (body: TransactionInput) =>
    id
      ? transactionService.update({ params: { id }, body })
      : transactionService.create({ body: { ...body, id: newId } }),
  );
}

export function useRemoveTransaction(id: string): Write<void, void> {
  const { t } = useTranslation();
  return useWrite(['ledger'], async () => {
    await transactionService.remove({ params: { id } });
    showToast(t('ledger.entry.deleted'));
  });
}
