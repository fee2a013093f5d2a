import type { ReactElement } from 'react';
import { FeedKeyList } from '@/components/feedKeys/FeedKeyList';
import { Allowed } from '@/components/layout/Allowed';

export default function FeedKeys(): ReactElement {
  return (
    <Allowed to="administer">
      <FeedKeyList />
    </Allowed>
  );
}
