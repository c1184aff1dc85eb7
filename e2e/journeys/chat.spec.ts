import { checkScreen, expect, newMember, openTab, signIn, test } from '../support';
import { goOffline } from '../support/account';
import { newProfessional } from '../support/professionals';

const button = (page, name) => page.getByRole('button', { name });
const field = page => page.getByRole('textbox', { name: 'Message' });
const send = page => page.getByRole('button', { name: 'Send', exact: true }).click();
const bubble = (page, from, text) =>
  page.getByRole('group', { name: from, exact: true }).filter({ hasText: text });

async function openFromCare(page, name) {
  await openTab(page, 'Care');
  await button(page, name).click();
}

async function startThread(page, professional) {
  await button(page, 'Find a professional').click();
  await page.getByRole('searchbox').fill(professional.name);
  await button(page, professional.name).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await expect(page.getByText('Write the first one below')).toBeVisible();
}

test('acceptance check 8: a send is blocked offline, then is sent and reaches the Inbox', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const question = 'My last two periods were much heavier than usual. Should I come in?';
  const answer = 'Yes, please book a slot this week.';
  const professional = await newProfessional(server);
  const desk = await newDevice();
  await signIn(desk, professional);
  await openFromCare(desk, 'Professional console');
  await desk.getByRole('tab', { name: 'Inbox' }).click();
  await expect(desk.getByText('When a member writes to you')).toBeVisible();

  await signIn(page, await newMember(server.url, { profile: { display_name: 'Sample Member' } }));
  await openFromCare(page, 'Messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await checkScreen(page, 'messages-empty');
  await startThread(page, professional);

  await goOffline(page);
  const banner = page.getByText('Messages can’t be sent').filter({ visible: true });
  await expect(banner).toBeVisible();
  await field(page).fill(question);
  await send(page);
  await expect(page.getByText('Not sent, because you’re offline')).toBeVisible();
  await expect(field(page)).toHaveValue(question);
  await checkScreen(page, 'conversation-offline');

  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect(desk.getByText('When a member writes to you')).toBeVisible();
  await send(page);
  await expect(bubble(page, 'You', question)).toContainText('Sent');
  await expect(button(desk, 'Sample Member')).toContainText(question);
  await checkScreen(desk, 'inbox');

  await button(desk, 'Sample Member').click();
  await expect(bubble(desk, 'Sample Member', question)).toHaveCount(1);
  await field(desk).fill(answer);
  await send(desk);
  await expect(bubble(page, professional.name, answer)).toBeVisible();
});

test('a failed message and a draft survive a reload, and Retry sends once', async ({
  page,
  server,
}) => {
  const professional = await newProfessional(server);
  let dropping = false;
  await page.routeWebSocket(/\/ws/, socket => {
    const upstream = socket.connectToServer();
    socket.onMessage(frame => dropping || upstream.send(frame));
  });
  await signIn(page, await newMember(server.url));
  await openFromCare(page, 'Messages');
  await startThread(page, professional);
  await field(page).fill('Hello, I have a question.');
  await send(page);
  await expect(bubble(page, 'You', 'Hello')).toContainText('Sent');
  const [{ id }] = (await professional.call('GET', '/conversations')).items;

  dropping = true;
  await field(page).fill('Can I bring my results along?');
  await send(page);
  await field(page).fill('Thank you');
  await expect(bubble(page, 'You', 'results')).toContainText('Sending');
  await checkScreen(page, 'conversation-sending');
  dropping = false;

  await page.reload();
  await openFromCare(page, 'Messages');
  await expect(button(page, professional.name)).toContainText('Failed to send');
  await checkScreen(page, 'messages');
  await button(page, professional.name).click();
  await expect(field(page)).toHaveValue('Thank you');
  await checkScreen(page, 'conversation-failed');
  await button(page, 'Retry').click();
  await expect(bubble(page, 'You', 'results')).toContainText('Sent');
  const { items } = await professional.call('GET', `/messages?conversation_id=${id}`);
  expect(items).toHaveLength(2);
});

test('Messages lists a thread whose very first message failed', async ({ page, server }) => {
  const professional = await newProfessional(server);
  let dropping = true;
  await page.routeWebSocket(/\/ws/, socket => {
    const upstream = socket.connectToServer();
    socket.onMessage(frame => dropping || upstream.send(frame));
  });
  await signIn(page, await newMember(server.url));
  await openFromCare(page, 'Messages');
  await startThread(page, professional);
  await checkScreen(page, 'conversation-empty');
  await field(page).fill('A first question');
  await send(page);
  await expect(bubble(page, 'You', 'first')).toContainText('Sending');

  await page.reload();
  dropping = false;
  await openFromCare(page, 'Messages');
  await expect(button(page, professional.name)).toContainText(/You: A first question.*Failed/);
  await button(page, professional.name).click();
  await button(page, 'Retry').click();
  await expect(bubble(page, 'You', 'first')).toContainText('Sent');
  await button(page, 'Back').click();
  await expect(button(page, professional.name)).toHaveCount(1);
  await expect(button(page, professional.name)).not.toContainText('Failed');
});
