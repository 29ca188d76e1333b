import { useNavigation } from '@react-navigation/native';
import { getFirstName, listBandChanges } from '@soleira/domain';
import { useState } from 'react';

import { Button } from '@components/atoms/Button';
import { BottomBar } from '@components/molecules/BottomBar';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { SectionCard } from '@components/molecules/SectionCard';
import { BandChangeNotice } from '@components/organisms/BandChangeNotice';
import { CatalogAgeNotice } from '@components/organisms/CatalogAgeNotice';
import { useGenerateProposal } from '@hooks/useProposal';
import { useToast } from '@hooks/useToast';
import { useToday } from '@hooks/useToday';
import { useTranslation } from '@hooks/useTranslation';

import { DocumentRow } from '../DocumentRow';
import { PriceCard } from '../PriceCard';
import { ScheduleCard } from '../ScheduleCard';
import { ChangeNotice, CorrectionNotice } from './ProposalNotices';
import { ScheduleEditor } from './ScheduleEditor';

/** A draft or proposal at today's prices. Its one action is the next step towards the signature. */
export function PricedProposal({ proposal }) {
  const { sale, state, currentSnapshot, issuedSnapshot, isStartDatePast } = proposal;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { showSuccess } = useToast();
  const { runAction: generateProposal, isRunning: isGenerating } = useGenerateProposal();
  const [editedField, setEditedField] = useState(null);
  const excludedNames = proposal.excludedDependents
    .map(({ name }) => getFirstName(name))
    .join(', ');

  function getButtonProps() {
    if (isStartDatePast) {
      return {
        icon: 'calendar-outline',
        label: t('sales.proposal.chooseStartDate'),
        onPress: () => setEditedField('startDate'),
      };
    }
    if (state === 'current') {
      return {
        icon: 'draw-pen',
        label: t('sales.proposal.captureSignature'),
        onPress: () => navigation.navigate('Terms', { saleId: sale.id }),
      };
    }
    const onSuccess = () => showSuccess(t('sales.proposal.generated'));
    return {
      icon: 'file-pdf-box',
      label: state === 'draft' ? t('sales.proposal.generate') : t('sales.proposal.regenerate'),
      isLoading: isGenerating,
      onPress: () => generateProposal(sale.id, { onSuccess }),
    };
  }

  return (
    <>
      <ScrollContent>
        <CatalogAgeNotice />
        <CorrectionNotice proposal={proposal} />
        <ChangeNotice proposal={proposal} />
        <PriceCard
          snapshot={currentSnapshot}
          note={excludedNames && t('sales.proposal.excluded', { names: excludedNames })}
        />
        <BandChangeNotice changes={listBandChanges({ ...currentSnapshot, today })} />
        <ScheduleCard
          sale={sale}
          startDateError={isStartDatePast && t('sales.proposal.startDatePast')}
          onEdit={isGenerating ? undefined : setEditedField}
        />
        {state === 'current' && (
          <SectionCard isList>
            <DocumentRow kind="proposal" sale={sale} snapshot={issuedSnapshot} />
          </SectionCard>
        )}
      </ScrollContent>
      <BottomBar>
        <Button {...getButtonProps()} />
      </BottomBar>
      {editedField && (
        <ScheduleEditor sale={sale} fieldName={editedField} onClose={() => setEditedField(null)} />
      )}
    </>
  );
}
