export const bubble = (phone, text: string) => phone.page.getByRole('article').filter({ hasText: text });
export const mark = (phone, text: string) => bubble(phone, text).getByRole('img');
export const chatWith = (phone, { name }) => phone.button(new RegExp(`^${name},`));

export async function send(phone, text: string) {
  await phone.field('Message').fill(text);
  await phone.field('Message').press('Enter');
}
