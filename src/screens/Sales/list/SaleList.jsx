import { getFirstName } from '@soleira/domain';

import { PagedList } from '@components/organisms/PagedList';
import { SaleCard } from '@components/organisms/SaleCard';
import { useDateFormatters } from '@hooks/useDateFormatters';
import { useTeamMembers } from '@hooks/useTeamMembers';
import { joinPhrases } from '@i18n/descriptions';

/** A PagedList of sales, each with its date and, for a supervisor, its rep. */
export function SaleList(listProps) {
  const { formatDay } = useDateFormatters();
  const { data: members = [] } = useTeamMembers();

  function renderSale(sale) {
    const owner = members.find(({ id }) => id === sale.ownerId);
    const caption = joinPhrases(formatDay(sale.listedAt), owner && getFirstName(owner.name));
    return <SaleCard sale={sale} caption={caption} />;
  }

  return <PagedList renderRow={renderSale} {...listProps} />;
}
