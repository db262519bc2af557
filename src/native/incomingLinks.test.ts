import { createLinkQueue } from './incomingLinks';

const URL = 'nangan://invite/abc';

test('delivers a link to the current handler', () => {
  const queue = createLinkQueue();
  const handler = jest.fn();
  queue.setHandler(handler);

  queue.receive(URL);

  expect(handler.mock.calls).toEqual([[URL]]);
});

test('holds a link until a handler is set, and delivers it once', () => {
  const queue = createLinkQueue();
  const handler = jest.fn();
  queue.receive(URL);

  queue.setHandler(handler);
  queue.setHandler(handler);

  expect(handler.mock.calls).toEqual([[URL]]);
});

test('does not call a removed handler', () => {
  const queue = createLinkQueue();
  const handler = jest.fn();
  const removeHandler = queue.setHandler(handler);

  removeHandler();
  queue.receive(URL);

  expect(handler).not.toHaveBeenCalled();
});
