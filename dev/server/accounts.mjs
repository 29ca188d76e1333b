export const DEV_PASSWORD = 'soleira-dev';

export const DEV_ACCOUNTS = {
  rep: { name: 'Renata Campos', email: 'renata@example.com', role: 'rep', teamName: 'Campinas' },
  newRep: { name: 'Nilton Barros', email: 'nilton@example.com', role: 'rep', teamName: 'Campinas' },
  teammate: { name: 'Tiago Moura', email: 'tiago@example.com', role: 'rep', teamName: 'Campinas' },
  secondTeammate: {
    name: 'Juliana Arantes',
    email: 'juliana@example.com',
    role: 'rep',
    teamName: 'Campinas',
  },
  otherRep: { name: 'Otávio Reis', email: 'otavio@example.com', role: 'rep', teamName: 'Sorocaba' },
  supervisor: {
    name: 'Sandra Vieira',
    email: 'sandra@example.com',
    role: 'supervisor',
    teamName: 'Campinas',
  },
  admin: { name: 'Alice Duarte', email: 'alice@example.com', role: 'admin' },
};
