import {
  createFakePhone,
  createOffice,
  fakeApi,
  http,
  pressButton,
  refuseRequest,
  renderApp,
  screen,
  waitFor,
} from '~test/render';

const HARBOR = {
  rowNumber: 2,
  name: 'Harbor Trading',
  phone: '0599123456',
  idNumber: null,
  balances: [{ currency: 'USD', amountMinor: '-2550' }],
};
const PREVIEW = {
  accountCount: 2,
  totals: [{ currency: 'USD', amountMinor: '125050' }],
  sampleAccounts: [HARBOR],
  skippedAccounts: [],
  ignoredColumns: [],
  errors: [],
  errorCount: 0,
};
const PROBLEM = {
  code: 'ambiguous_amount',
  rowNumber: 7,
  columnName: 'JOD',
  value: '1,250',
  message: 'The server’s wording.',
};

function serveImport(previewFields) {
  fakeApi.addHandlers(
    http.post('/imports/preview', ({ response }) =>
      response(200).json({ ...PREVIEW, ...previewFields })
    ),
    http.post('/imports', ({ response }) =>
      response(201).json({ accountCount: 2, skippedCount: 0 })
    )
  );
}

async function openImport(previewFields, phone = createFakePhone()) {
  serveImport(previewFields);
  phone.documents.spreadsheet = { name: 'customers.csv', content: 'Name\nHarbor Trading' };
  await renderApp({ member: await createOffice(), url: '/import', phone });
  return phone;
}

async function openPreview(previewFields) {
  const phone = await openImport(previewFields);
  await pressButton('Choose a file');
  return phone;
}

function listImportIds(phone) {
  return phone.network.getRequests('POST /imports').map(({ body }) => body.get('id'));
}

test('the template is shared as an Excel file', async () => {
  fakeApi.addHandlers(http.get('/imports/template', () => new Response('template')));
  const { documents } = await openImport();

  await pressButton('Get the template');

  await waitFor(() =>
    expect(documents.sharedFiles).toMatchObject([
      { name: 'Mizan import template.xlsx', content: 'template' },
    ])
  );
});

test('cancelling the picker uploads nothing', async () => {
  const phone = await openImport();
  phone.documents.spreadsheet = null;

  await pressButton('Choose a file');

  expect(phone.network.getRequests(/imports/)).toEqual([]);
});

test('the upload shows progress', async () => {
  const phone = await openImport();
  phone.network.holdRequests({ route: 'POST /imports/preview' });

  await pressButton('Choose a file');

  expect(await screen.findByRole('progressbar', { name: 'Uploading…' })).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const phone = await openImport();
  phone.network.failRequests('drop_request', { route: 'POST /imports/preview', count: 1 });
  await pressButton('Choose a file');

  await pressButton('Retry');

  expect(await screen.findByText('2 new customers')).toBeOnTheScreen();
});

test('a file over 10 MiB is refused without an upload', async () => {
  const phone = await openImport();
  phone.documents.spreadsheet.byteCount = 10 * 2 ** 20 + 1;

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(phone.network.getRequests(/imports/)).toEqual([]);
});

test('the preview shows the totals and the first rows', async () => {
  await openPreview();

  expect(await screen.findByRole('row', { name: 'Total USD' })).toHaveTextContent(/1,250\.50 USD/);
  expect(screen.getByRole('row', { name: 'Harbor Trading' })).toHaveTextContent(
    /Row 2.*0599123456.*-25\.50 USD/
  );
});

test('a file of existing customers lists them and offers no import', async () => {
  await openPreview({ accountCount: 0, sampleAccounts: [], skippedAccounts: [HARBOR] });

  expect(await screen.findByText('Already in Mizan (1)')).toBeOnTheScreen();
  expect(screen.getByText('Harbor Trading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a problem names its row, column and value, and blocks the import', async () => {
  await openPreview({ errors: [PROBLEM], errorCount: 1 });

  expect(await screen.findByRole('row', { name: /Row 7/ })).toHaveTextContent(
    /Column “.JOD.”.*1,250.*thousands or decimals/
  );
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a problem is worded in the interface language', async () => {
  await openImport({ errors: [PROBLEM], errorCount: 1 }, createFakePhone({ language: 'ar' }));

  await pressButton('اختيار ملف');

  expect(await screen.findByRole('row', { name: /الصف 7/ })).toHaveTextContent(/للآلاف أو للكسور/);
});

test('a problem with an unknown code shows the message of the server', async () => {
  await openPreview({ errors: [{ ...PROBLEM, code: 'future_code' }], errorCount: 1 });

  expect(await screen.findByText(PROBLEM.message)).toBeOnTheScreen();
});

test('a truncated list of problems gives the full count', async () => {
  await openPreview({ errors: Array(3).fill(PROBLEM), errorCount: 950 });

  expect(await screen.findByText('950 problems to fix')).toBeOnTheScreen();
  expect(screen.getByText('Only the first 3 problems are listed.')).toBeOnTheScreen();
});

test('an ignored column is named, and the import waits for a confirmation', async () => {
  const phone = await openPreview({ ignoredColumns: ['UDS'] });
  await screen.findByText(/One column won’t be imported: .UDS/);

  await pressButton('Import 2 customers');
  expect(listImportIds(phone)).toEqual([]);

  await pressButton('Import anyway');
  expect(await screen.findByText('2 customers imported')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  async function loseImportResponse() {
    const phone = await openPreview();
    phone.network.failRequests('drop_response', { route: 'POST /imports', count: 1 });
    await pressButton('Import 2 customers');
    await screen.findByRole('alert', { name: /Nobody will be imported twice/ });
    return phone;
  }

  test('a retry repeats the id', async () => {
    const phone = await loseImportResponse();

    await pressButton('Import 2 customers');

    await screen.findByText('2 customers imported');
    const [firstId, secondId] = listImportIds(phone);
    expect(secondId).toBe(firstId);
  });

  test('another file has another id', async () => {
    const phone = await loseImportResponse();

    await pressButton('Choose another file');
    await pressButton('Import 2 customers');

    await screen.findByText('2 customers imported');
    expect(new Set(listImportIds(phone)).size).toBe(2);
  });
});

test('a file that became invalid after its preview shows the new problem', async () => {
  await openPreview();
  await screen.findByText('2 new customers');
  serveImport({ errors: [{ ...PROBLEM, code: 'currency_inactive' }], errorCount: 1 });
  fakeApi.addHandlers(http.post('/imports', () => refuseRequest('invalid_import')));

  await pressButton('Import 2 customers');

  expect(await screen.findByText(/This currency is turned off/)).toBeOnTheScreen();
});
