import { useState } from 'react';

import { AppBar } from '@components/molecules/AppBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { useFrozenProposal } from '@hooks/useProposal';

import { SignaturePad } from './signing/SignaturePad';
import { UnsignableProposal } from './signing/UnsignableProposal';

/** A change to the proposal closes a blank pad. It never discards ink: the server decides that sale. */
export function SignatureScreen({ route }) {
  const { query, isSignable } = useFrozenProposal(route.params.saleId);
  const [hasInk, setHasInk] = useState(false);
  return (
    <QueryBoundary query={query} fallbackHeader={query.isError && <AppBar />}>
      {({ sale, issuedSnapshot }) =>
        isSignable || hasInk ? (
          <SignaturePad sale={sale} snapshot={issuedSnapshot} onInkChange={setHasInk} />
        ) : (
          <>
            <AppBar />
            <UnsignableProposal saleId={sale.id} />
          </>
        )
      }
    </QueryBoundary>
  );
}
