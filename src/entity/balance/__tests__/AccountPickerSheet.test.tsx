import {
  createAccount,
  createOffice,
  fillField,
  pressControl,
  renderComponent,
  screen,
} from '~test/render';
import { AccountPickerSheet } from '..';

let owner;
let bilalId: string;

beforeEach(async () => {
  owner = await createOffice();
  const archivedAccount = await createAccount(owner, { name: 'Amal', balances: { USD: 100 } });
  await owner.api.delete(`/accounts/${archivedAccount.id}`);
  bilalId = (await createAccount(owner, { name: 'Bilal', phone: '050-123-4567' })).id;
  await createAccount(owner, { name: 'Ziad' });
});

async function renderPicker(props = {}) {
  const handlers = { onClose: jest.fn(), onSelect: jest.fn() };
  await renderComponent(<AccountPickerSheet isOpen {...handlers} {...props} />, { member: owner });
  return handlers;
}

async function findOptionNames() {
  const options = await screen.findAllByRole('radio');
  return options.map((option) => option.props.accessibilityLabel);
}

test('a choice is reported and closes the sheet', async () => {
  const { onClose, onSelect } = await renderPicker();
  await pressControl('radio', 'Bilal');

  expect(onSelect).toHaveBeenCalledWith(bilalId);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('search matches a phone number without its punctuation', async () => {
  await renderPicker();
  await fillField('Name, phone or ID number', '0501234');

  expect(await findOptionNames()).toEqual(['Bilal']);
});

test('archived accounts and excludedId are left out', async () => {
  await renderPicker({ excludedId: bilalId });

  expect(await findOptionNames()).toEqual(['Ziad']);
});

test('includeArchived lists archived accounts last', async () => {
  await renderPicker({ includeArchived: true });

  expect(await findOptionNames()).toEqual(['Bilal', 'Ziad', 'Amal']);
});
