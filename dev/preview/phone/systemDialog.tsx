import { createRoot } from 'react-dom/client';

export interface DialogChoice<Value> {
  label: string;
  value: Value;
  detail?: string;
  emphasis?: 'primary' | 'destructive';
}

interface DialogContent<Value> {
  layout: 'alert' | 'sheet';
  title: string;
  message: string;
  choices: DialogChoice<Value>[];
}

/** Draws a dialog that the phone's system would draw. Resolves to null when Escape dismisses it. */
export async function showSystemDialog<Value>(content: DialogContent<Value>): Promise<Value | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  const value = await new Promise<Value | null>((resolve) => {
    root.render(
      <dialog
        ref={(dialog) => {
          dialog?.showModal();
          // showModal focuses the first button, whose focus ring a phone would not show.
          dialog?.focus();
        }}
        className={`system-dialog ${content.layout}`}
        aria-label={content.title}
        onClose={() => {
          resolve(null);
        }}
      >
        <h2>{content.title}</h2>
        <p>{content.message}</p>
        {content.choices.map((choice) => (
          <button
            key={choice.label}
            className={choice.emphasis}
            onClick={() => {
              resolve(choice.value);
            }}
          >
            {choice.label} {choice.detail !== undefined && <small>{choice.detail}</small>}
          </button>
        ))}
      </dialog>,
    );
  });

  root.unmount();
  container.remove();
  return value;
}
