import { formatHundredths, formatInteger } from '../../format.js';

function formatCount(count, singular, plural) {
  return `${formatInteger(count, 'pt-BR')} ${count === 1 ? singular : plural}`;
}

function formatAge(age) {
  return formatCount(age, 'ano', 'anos');
}

function formatDate(calendarDate) {
  return calendarDate.split('-').reverse().join('/');
}

export const ptBR = {
  proposalTitle: 'Proposta de plano de saúde',
  contractTitle: 'Contrato de plano de saúde',
  comparisonTitle: 'Comparativo de planos',
  proposalNumber: 'Proposta nº',
  pendingNumber: 'Número pendente',
  pricingDate: 'Preços de',
  rep: 'Consultor(a)',
  yes: 'Sim',
  none: 'Não tem',

  holder: 'Titular',
  name: 'Nome',
  taxId: 'CPF',
  birthDate: 'Nascimento',
  sex: 'Sexo',
  phone: 'Telefone',
  email: 'E-mail',
  address: 'Endereço',
  sexes: { female: 'Feminino', male: 'Masculino', other: 'Outro' },

  planSection: 'Operadora e plano',
  plan: 'Plano',
  operator: 'Operadora',
  operatorAnsNumber: 'Registro ANS da operadora',
  planAnsNumber: 'Registro ANS do plano',
  region: 'Região',
  coverage: 'Cobertura',
  accommodation: 'Acomodação',
  coPay: 'Coparticipação',
  waitingPeriod: 'Carência',
  network: 'Rede',
  coverages: {
    outpatient: 'Ambulatorial',
    hospital: 'Hospitalar',
    full: 'Completa',
    dental: 'Odontológica',
  },
  accommodations: { ward: 'Enfermaria', private: 'Apartamento' },
  noAccommodation: 'Não inclui',

  beneficiaries: 'Beneficiários',
  relationship: 'Vínculo',
  age: 'Idade',
  ageBand: 'Faixa etária',
  monthlyPrice: 'Mensalidade',
  monthlyTotal: 'Total mensal',
  startDate: 'Início da vigência',
  paymentDay: 'Vencimento',
  relationships: {
    holder: 'Titular',
    spouse: 'Cônjuge',
    child: 'Filho(a)',
    parent: 'Pai ou mãe',
    other: 'Outro',
  },

  bandsSection: 'Preços por faixa etária',
  bandStep: 'Variação sobre a faixa anterior',
  bandChangeTitle: 'Próximas mudanças de faixa etária',
  termsSection: 'Termos do plano',
  clausesSection: 'Condições gerais',
  proposalNote: 'Esta proposta só se torna contrato com a assinatura do titular.',

  signatureSection: 'Assinatura',
  signatureImage: 'Assinatura do titular',
  signedAt: 'Assinado em',
  timeZone: 'horário de Brasília, UTC−3',
  verificationCode: 'Código de verificação',
  declaration: 'Li e aceito os dados, os preços, os termos e as condições deste contrato.',
  verificationNote:
    'O código de verificação é calculado a partir dos dados do contrato, da assinatura e do horário em que ela foi feita. Informe-o à empresa vendedora para confirmar que esta via corresponde ao original.',

  pricePerPerson: 'Preço por pessoa',
  features: 'O que cada plano oferece',
  totalAfterBandChange: 'Total mensal após as próximas mudanças de faixa etária',
  perMonth: 'por mês',
  lowestPrice: 'Menor preço',
  noPrice: 'Sem preço',
  noChange: 'Não muda',
  comparisonNote:
    'Esta simulação não é uma proposta. Os preços dependem das idades e da tabela vigente na data da assinatura.',

  clauses: {
    ageAdjustment: {
      title: 'Reajuste por faixa etária',
      text: 'Quando um beneficiário muda de faixa etária, a mensalidade dele varia pelo percentual da tabela de preços por faixa etária (Lei 9.656/1998, art. 15).',
    },
    withdrawal: {
      title: 'Direito de arrependimento',
      text: 'Na contratação feita fora do estabelecimento comercial, o titular pode desistir em até 7 dias, contados da assinatura ou do recebimento do serviço. Os valores pagos são devolvidos de imediato, com correção monetária (Código de Defesa do Consumidor, art. 49).',
    },
    approval: {
      title: 'Aprovação',
      text: 'Depois de assinada, a proposta segue para análise e recebe seu número. Se aprovada, a cobertura começa no início da vigência, respeitada a carência.',
    },
    electronicSignature: {
      title: 'Assinatura eletrônica',
      text: 'As partes aceitam a assinatura feita na tela do aparelho do consultor como prova da autoria e da concordância do titular, e o código de verificação como prova da integridade deste documento.',
    },
  },

  formatDate,
  formatPercentage: (basisPoints) => `${formatHundredths(basisPoints, 'pt-BR')}%`,
  formatAge,
  formatDayCount: (count) => formatCount(count, 'dia', 'dias'),
  formatBeneficiaryCount: (count) => formatCount(count, 'vida', 'vidas'),
  formatProviderCount: (count) => formatCount(count, 'prestador', 'prestadores'),
  formatPaymentDay: (day) => `Todo dia ${day}`,
  formatUnnamedBeneficiary: (position) => `Pessoa ${position}`,
  formatMissingAges: (ages) =>
    `Sem preço para ${ages.length === 1 ? 'a idade' : 'as idades'} ${ages.join(', ')} nesta região`,
  formatBirthday: ({ age, date }) => `faz ${formatAge(age)} em ${formatDate(date)}`,
  formatNewTotal: (total) => `o total mensal passa a ${total}`,
  noPriceAfterBandChange: 'este plano não tem preço para o grupo a partir dessa data',
};
