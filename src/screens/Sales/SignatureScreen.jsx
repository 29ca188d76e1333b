import { AppBar } from '@components/molecules/AppBar';
import { QueryBoundary } from '@components/molecules/QueryBoundary';
import { useFrozenProposal } from '@hooks/useProposal';

import { SignaturePad } from './signing/SignaturePad';
import { UnsignableProposal } from './signing/UnsignableProposal';

export function SignatureScreen({ route }) {
  const query = useFrozenProposal(route.params.saleId);
  return (
    <QueryBoundary query={query} fallbackHeader={query.isError && <AppBar />}>
      {({ sale, issuedSnapshot, isSignable }) =>
        isSignable ? (
          <SignaturePad sale={sale} snapshot={issuedSnapshot} />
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
