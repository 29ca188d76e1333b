import { normalizeText } from '@soleira/domain';

import { buildClient, buildDependent, buildTaxId } from '../../../domain/test/builders.js';

const FIRST_NAMES = {
  female:
    'Adriana Débora Fabiana Helena Íris Letícia Márcia Patrícia Rosana Talita Vera Cecília Yara'.split(
      ' ',
    ),
  male: 'Bruno Carlos Érico Gustavo João Marcelo Nélson Osvaldo Sérgio Ulisses Wagner'.split(' '),
};
const CHILD_NAMES = 'Lia Davi Manuela Heitor Clara Bento Alice'.split(' ');
const LAST_NAMES =
  'Furtado,Siqueira,Macedo,Nogueira,Toledo,Valadão,Prado,Amaral,Queiroz,da Silva,Bastos,Teixeira,dos Santos,Rezende,Moraes,Pacheco,Guimarães,Lacerda,Peixoto,Brandão,Assunção,Fontes,Meireles'.split(
    ',',
  );

// street, district, city, postalCode, areaCode and region.
const ADDRESSES = [
  ['Rua das Paineiras', 'Cambuí', 'Campinas', '13025000', '19', 'campinas'],
  ['Rua dos Ipês', 'Vila Arens', 'Jundiaí', '13202000', '11', 'jundiai'],
  ['Avenida das Figueiras', 'Taquaral', 'Campinas', '13076000', '19', 'campinas'],
  ['Rua do Pomar', 'Centro', 'Valinhos', '13270000', '19', 'campinas'],
  ['Alameda dos Jacarandás', 'Barão Geraldo', 'Campinas', '13084000', '19', 'campinas'],
];

function pickItem(items, index) {
  return items[index % items.length];
}

function buildBirthDate(age, index) {
  const year = new Date().getFullYear() - age - 1;
  return new Date(Date.UTC(year, (index * 5 + 6) % 12, 1 + ((index * 11) % 28)))
    .toISOString()
    .slice(0, 10);
}

/** Returns the same invented family for the same `index`. */
export function buildSeedFamily(index) {
  const [sex, spouseSex] = index % 2 === 0 ? ['female', 'male'] : ['male', 'female'];
  const firstName = pickItem(FIRST_NAMES[sex], Math.floor(index / 2));
  const lastName = pickItem(LAST_NAMES, index);
  const [street, district, city, postalCode, areaCode, region] = pickItem(ADDRESSES, index);
  const client = buildClient({
    name: `${firstName} ${lastName}`,
    taxId: buildTaxId(1_234_567 + index * 79_193),
    birthDate: buildBirthDate(29 + ((index * 7 + 9) % 33), index),
    sex,
    phone: `${areaCode}90000${String(100 + index).padStart(4, '0')}`,
    email: index % 3 === 0 ? `${normalizeText(firstName)}${index}@example.com` : null,
    street,
    number: String(40 + index * 17),
    district,
    city,
    postalCode,
    ...(index % 5 === 0 && {
      lat: -22.8967,
      lng: -47.0489,
      notes: 'Prefere visita depois das 17h.',
    }),
  });
  const spouse = {
    name: `${pickItem(FIRST_NAMES[spouseSex], index + 5)} ${lastName}`,
    birthDate: buildBirthDate(30 + ((index * 7 + 11) % 33), index + 2),
    relationship: 'spouse',
    taxId: buildTaxId(2_345_678 + index * 61_417),
  };
  const children = [7, 12].map((age) => ({
    name: `${pickItem(CHILD_NAMES, index + age)} ${lastName}`,
    birthDate: buildBirthDate(age, index + age),
  }));
  const dependents = [spouse, ...children]
    .slice(0, (index + 2) % 4)
    .map((fields) => buildDependent({ ...fields, clientId: client.id }));
  return { client, dependents, region };
}
