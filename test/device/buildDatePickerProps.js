export function buildDatePickerProps(overrides) {
  return {
    mode: 'date',
    value: new Date(2027, 0, 15),
    title: 'Start date',
    confirmLabel: 'OK',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
