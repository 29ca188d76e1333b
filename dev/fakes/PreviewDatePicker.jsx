import { formatPickerText, parsePickerText } from '../../test/fakes/pickerText';

const showModal = (dialog) => dialog?.showModal();

// A React event also reaches the pressable field that rendered the picker.
const stopPropagation = (event) => event.stopPropagation();

export function PreviewDatePicker(props) {
  const { mode, value, minimumDate, maximumDate, title, onConfirm, onCancel } = props;
  const formatLimit = (date) =>
    date && mode === 'date' ? formatPickerText(date, mode) : undefined;

  function submitDate(event) {
    event.preventDefault();
    onConfirm(parsePickerText(event.target.elements.date.value, props));
  }

  return (
    <dialog
      ref={showModal}
      className="preview-dialog"
      aria-label={title}
      onClick={stopPropagation}
      onCancel={() => onCancel()}
    >
      <form key={mode} onSubmit={submitDate}>
        <h2>{title}</h2>
        <input
          required
          name="date"
          type={mode}
          aria-label={title}
          data-testid="date-picker-input"
          defaultValue={formatPickerText(value, mode)}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
        />
        <footer>
          <button type="button" onClick={() => onCancel()}>
            {props.cancelLabel}
          </button>
          <button data-testid="date-picker-confirm">{props.confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
