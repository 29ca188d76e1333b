// The names that a file may use. In each list the first is the Portuguese name that an export
// writes, the second the English one, and the rest are synonyms.
import { normalizeText } from '@soleira/domain';

export const COLUMN_NAMES = new Map([
  ['name', ['Plano', 'Plan', 'Nome', 'Nome do plano', 'Produto', 'Name', 'Plan name']],
  ['operator', ['Operadora', 'Operator', 'Seguradora', 'Insurer', 'Carrier']],
  ['coverage', ['Cobertura', 'Coverage', 'Segmentação', 'Tipo de cobertura', 'Coverage type']],
  ['accommodation', ['Acomodação', 'Accommodation', 'Hospital room', 'Room']],
  ['coPay', ['Coparticipação', 'Co-payment', 'Copart', 'Co-pay']],
  [
    'waitingDays',
    [
      'Carência (dias)',
      'Waiting period (days)',
      'Carência',
      'Carência em dias',
      'Dias de carência',
      'Waiting period',
      'Waiting days',
      'Waiting',
    ],
  ],
  [
    'networkSize',
    [
      'Rede',
      'Network',
      'Rede credenciada',
      'Tamanho da rede',
      'Prestadores',
      'Network size',
      'Providers',
    ],
  ],
  ['region', ['Região', 'Region', 'Praça']],
  [
    'band',
    ['Faixa etária', 'Age band', 'Faixa', 'Idade', 'Band', 'Age', 'Ages', 'Age range', 'Age group'],
  ],
  [
    'price',
    [
      'Preço',
      'Price',
      'Valor',
      'Mensalidade',
      'Preço mensal',
      'Valor mensal',
      'Monthly',
      'Monthly price',
    ],
  ],
  ['active', ['Ativo', 'Active', 'À venda', 'Situação', 'On sale', 'Status']],
  [
    'operatorAnsNumber',
    [
      'Registro ANS da operadora',
      'Operator ANS number',
      'ANS da operadora',
      'Registro da operadora',
      'Operator ANS',
    ],
  ],
  [
    'planAnsNumber',
    [
      'Registro ANS do plano',
      'Plan ANS number',
      'ANS do plano',
      'Registro do plano',
      'Registro do produto',
      'Plan ANS',
    ],
  ],
  [
    'terms',
    [
      'Condições',
      'Terms',
      'Termos',
      'Condições gerais',
      'Condições do plano',
      'Termos e condições',
      'Terms text',
      'Terms and conditions',
    ],
  ],
]);

const YES_NAMES = ['Sim', 'Yes', 'S', 'Y', 'Verdadeiro', 'True', '1'];
const NO_NAMES = ['Não', 'No', 'N', 'Falso', 'False', '0'];

export const OPTION_NAMES = {
  coverage: new Map([
    ['outpatient', ['Ambulatorial', 'Outpatient']],
    ['hospital', ['Hospitalar', 'Hospital']],
    [
      'full',
      [
        'Completa',
        'Full',
        'Completo',
        'Ambulatorial + hospitalar',
        'Ambulatorial e hospitalar',
        'Complete',
        'Full cover',
      ],
    ],
    ['dental', ['Odontológica', 'Dental', 'Odontológico', 'Odonto']],
  ]),
  accommodation: new Map([
    ['ward', ['Enfermaria', 'Ward', 'Coletiva', 'Enf']],
    ['private', ['Apartamento', 'Private', 'Individual', 'Apto', 'Private room']],
    [
      null,
      [
        'Sem acomodação',
        'None',
        'Sem',
        'Nenhuma',
        'Não inclui',
        'Não se aplica',
        'No accommodation',
        'Not included',
      ],
    ],
  ]),
  coPay: new Map([
    [true, [...YES_NAMES, 'Com', 'Com coparticipação']],
    [false, [...NO_NAMES, 'Sem', 'Sem coparticipação', 'None']],
  ]),
  active: new Map([
    [true, [...YES_NAMES, 'Ativo', 'À venda', 'Active', 'On sale']],
    [false, [...NO_NAMES, 'Inativo', 'Retirado', 'Fora de venda', 'Inactive', 'Withdrawn']],
  ]),
};

export function getCanonicalName(names, language) {
  return names[language === 'en' ? 1 : 0];
}

/** Drops case, accents, punctuation, spaces, prepositions and a currency, as in `Preço (R$)`. */
function normalizeName(cell) {
  return normalizeText(String(cell).replaceAll('_', ' ')).replace(
    /r\$|\b(brl|d[aeo])\b|[^a-z0-9]/g,
    '',
  );
}

/** Returns a function from a cell to the value that it names, or to undefined. */
export function createNameLookup(namesByValue) {
  const valuesByName = new Map(
    [...namesByValue].flatMap(([value, names]) =>
      names.map((name) => [normalizeName(name), value]),
    ),
  );
  return (cell) => valuesByName.get(normalizeName(cell));
}
