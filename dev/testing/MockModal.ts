import { Component, createElement } from 'react';
import type { ModalProps } from 'react-native';

/** Calls `onDismiss` once hidden, as iOS does. The Jest preset's mock never calls it. */
export default class MockModal extends Component<ModalProps> {
  override componentDidUpdate(previousProps: ModalProps) {
    if (previousProps.visible && !this.props.visible) this.props.onDismiss?.();
  }

  override render() {
    return this.props.visible === false ? null : createElement('Modal', this.props);
  }
}
