import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { SectionCard } from '@components/molecules/SectionCard';
import { useContractDownload } from '@hooks/useSales';
import { useTranslation } from '@hooks/useTranslation';

import { DocumentRow } from '../DocumentRow';

function ContractDownloadRow({ saleId }) {
  const { t } = useTranslation();
  const { isDownloading, downloadContract } = useContractDownload(saleId);
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('sales.documents.contract.title')}
      subtitle={
        isDownloading ? t('sales.documents.downloading') : t('sales.documents.needsConnection')
      }
      trailing={
        <IconButton
          icon="refresh"
          label={t('sales.documents.download')}
          isLoading={isDownloading}
          onPress={downloadContract}
        />
      }
    />
  );
}

export function DocumentsCard({ detail: { sale, snapshot, signature, isContractMissing } }) {
  if (!snapshot && !isContractMissing) return null;
  return (
    <SectionCard isList>
      {isContractMissing && <ContractDownloadRow saleId={sale.id} />}
      {signature && (
        <DocumentRow kind="contract" sale={sale} snapshot={snapshot} signature={signature} />
      )}
      {snapshot && <DocumentRow kind="proposal" sale={sale} snapshot={snapshot} />}
    </SectionCard>
  );
}
