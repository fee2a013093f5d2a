import { useState, type ReactElement } from 'react';
import { FeedKeyForm } from '@/components/feedKeys/FeedKeyForm';
import { IssuedKey } from '@/components/feedKeys/IssuedKey';
import { Allowed } from '@/components/layout/Allowed';
import type { FeedAccess } from '@/hooks/feedKeys/useFeedKeys';

export default function FeedKeyCreation(): ReactElement {
  const [issued, setIssued] = useState<FeedAccess>();
  return (
    <Allowed to="administer">{issued ? <IssuedKey access={issued} /> : <FeedKeyForm onIssued={setIssued} />}</Allowed>
  );
}
