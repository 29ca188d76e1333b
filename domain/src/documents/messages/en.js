import { splitCalendarDate } from '../../dates.js';
import { formatHundredths, formatInteger } from '../../format.js';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function formatCount(count, singular, plural) {
  return `${formatInteger(count, 'en')} ${count === 1 ? singular : plural}`;
}

function formatDate(calendarDate) {
  const { year, month, day } = splitCalendarDate(calendarDate);
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`;
}

export const en = {
  proposalTitle: 'Health plan proposal',
  contractTitle: 'Health plan contract',
  comparisonTitle: 'Plan comparison',
  proposalNumber: 'Proposal no.',
  pendingNumber: 'Pending number',
  pricingDate: 'Prices as of',
  rep: 'Consultant',
  yes: 'Yes',
  none: 'None',

  holder: 'Holder',
  name: 'Name',
  taxId: 'CPF',
  birthDate: 'Birth date',
  sex: 'Sex',
  phone: 'Phone',
  email: 'E-mail',
  address: 'Address',
  sexes: { female: 'Female', male: 'Male', other: 'Other' },

  planSection: 'Operator and plan',
  plan: 'Plan',
  operator: 'Operator',
  operatorAnsNumber: 'Operator’s ANS no.',
  planAnsNumber: 'Plan’s ANS no.',
  region: 'Region',
  coverage: 'Coverage',
  accommodation: 'Hospital room',
  coPay: 'Co-payment',
  waitingPeriod: 'Waiting period',
  network: 'Network',
  coverages: { outpatient: 'Outpatient', hospital: 'Hospital', full: 'Full', dental: 'Dental' },
  accommodations: { ward: 'Ward', private: 'Private' },
  noAccommodation: 'Not included',

  beneficiaries: 'Beneficiaries',
  relationship: 'Relationship',
  age: 'Age',
  ageBand: 'Age band',
  monthlyPrice: 'Monthly price',
  monthlyTotal: 'Monthly total',
  startDate: 'Start date',
  paymentDay: 'Payment day',
  relationships: {
    holder: 'Holder',
    spouse: 'Spouse',
    child: 'Child',
    parent: 'Parent',
    other: 'Other',
  },

  bandsSection: 'Prices by age band',
  bandStep: 'Change from previous band',
  bandChangeTitle: 'Upcoming age band changes',
  termsSection: 'Plan terms',
  clausesSection: 'General conditions',
  proposalNote: 'This proposal is not a contract until the holder signs it.',

  signatureSection: 'Signature',
  signatureImage: 'Holder’s signature',
  signedAt: 'Signed on',
  timeZone: 'Brasília time, UTC−3',
  verificationCode: 'Verification code',
  declaration: 'I have read and accept the details, prices, terms and conditions in this contract.',
  verificationNote:
    'The verification code is calculated from the contract’s data, the signature and the time of signing. Quote it to the seller to confirm that this copy matches the original.',

  pricePerPerson: 'Price for each person',
  features: 'What each plan offers',
  totalAfterBandChange: 'Monthly total after upcoming age band changes',
  perMonth: 'a month',
  lowestPrice: 'Lowest price',
  noPrice: 'No price',
  noChange: 'No change',
  comparisonNote:
    'This is a simulation, not a proposal. Prices depend on the ages and the price table on the date of signing.',

  clauses: {
    ageAdjustment: {
      title: 'Price changes by age',
      text: 'When a beneficiary enters another age band, that person’s monthly price changes by the percentage in the table of prices by age band (Law 9.656/1998, art. 15).',
    },
    withdrawal: {
      title: 'Right of withdrawal',
      text: 'For a sale made away from business premises, the holder may withdraw within 7 days of signing or of receiving the service. Any amount paid is refunded at once, adjusted for inflation (Consumer Protection Code, art. 49).',
    },
    approval: {
      title: 'Approval',
      text: 'After signing, the proposal is submitted for review and receives its number. Once it is approved, cover begins on the start date, subject to the waiting period.',
    },
    electronicSignature: {
      title: 'Electronic signature',
      text: 'The parties accept the signature drawn on the screen of the consultant’s device as proof of the holder’s identity and agreement, and the verification code as proof of this document’s integrity.',
    },
  },

  formatDate,
  formatPercentage: (basisPoints) => `${formatHundredths(basisPoints, 'en')}%`,
  formatAge: (age) => formatCount(age, 'year', 'years'),
  formatDayCount: (count) => formatCount(count, 'day', 'days'),
  formatBeneficiaryCount: (count) => formatCount(count, 'life', 'lives'),
  formatProviderCount: (count) => formatCount(count, 'provider', 'providers'),
  formatPaymentDay: (day) => `Day ${day} of each month`,
  formatUnnamedBeneficiary: (position) => `Person ${position}`,
  formatMissingAges: (ages) => `No price for age ${ages.join(', ')} in this region`,
  formatBirthday: ({ age, date }) => `turns ${age} on ${formatDate(date)}`,
  formatNewTotal: (total) => `the monthly total becomes ${total}`,
  noPriceAfterBandChange: 'this plan has no price for the group from that date',
};
