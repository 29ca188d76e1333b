const MESSAGES = {
  'pt-BR': {
    greeting: 'Olá,',
    reset: {
      subject: 'Redefina sua senha do Soleira',
      instruction: 'Abra este link para escolher uma nova senha:',
      notice:
        'O link vale por 1 hora e só pode ser usado uma vez. Se você não fez este pedido, ignore esta mensagem: sua senha continua a mesma.',
    },
    invitation: {
      subject: 'Seu convite para o Soleira',
      instruction: 'Sua conta no Soleira foi criada. Abra este link para escolher sua senha:',
      notice:
        'O link vale por 7 dias e só pode ser usado uma vez. Se ele expirar, peça um novo convite.',
    },
  },
  en: {
    greeting: 'Hello,',
    reset: {
      subject: 'Reset your Soleira password',
      instruction: 'Open this link to choose a new password:',
      notice:
        'The link is valid for 1 hour and works once. If you did not ask for it, ignore this message: your password stays the same.',
    },
    invitation: {
      subject: 'Your invitation to Soleira',
      instruction: 'Your Soleira account is ready. Open this link to choose your password:',
      notice:
        'The link is valid for 7 days and works once. If it expires, ask for a new invitation.',
    },
  },
};

/** @param {'reset' | 'invitation'} mail.purpose */
export function buildPasswordMail({ purpose, language, user, link }) {
  const messages = MESSAGES[language];
  const { subject, instruction, notice } = messages[purpose];
  return {
    to: { name: user.name, address: user.email },
    subject,
    text: [`${messages.greeting} ${user.name}.`, instruction, link, notice].join('\n\n'),
  };
}
