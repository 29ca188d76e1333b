import { useNavigation } from '@react-navigation/native';

import { Button } from '@components/atoms/Button';
import { useTranslation } from '@hooks/useTranslation';

import { DiscardButton } from './DiscardButton';
import { ProblemActions, ProblemCard } from './ProblemCard';
import { RetryButton } from './RetryButton';
import { describeFailure } from './syncDescriptions';

/** Returns the name and parameters of the route on which the refused values are edited. */
function getCorrectionRoute({ id, entity, clientId, lastError }) {
  if (entity === 'sale') return ['Proposal', { saleId: id }];
  if (entity === 'dependent') return ['DependentForm', { clientId, dependentId: id }];
  return [lastError === 'invalid_owner' ? 'ClientDetail' : 'ClientForm', { clientId }];
}

export function FailureCard({ item }) {
  const translator = useTranslation();
  const navigation = useNavigation();
  return (
    <ProblemCard item={item} message={describeFailure(translator, item)}>
      <ProblemActions>
        {item.isCorrectable && (
          <Button
            label={translator.t('sync.failure.correct')}
            onPress={() => navigation.navigate(...getCorrectionRoute(item))}
          />
        )}
        <RetryButton item={item} />
        <DiscardButton item={item} />
      </ProblemActions>
    </ProblemCard>
  );
}
