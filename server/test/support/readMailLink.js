export function readMailLink(mail) {
  return new URL(mail.text.match(/https?:\/\/\S+/)[0]);
}
