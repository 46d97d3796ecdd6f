import { useState } from 'react';

export interface Disclosure {
  isOpen: boolean;
  handleOpen(): void;
  handleClose(): void;
  handleToggle(): void;
}

/** The open state of a sheet or a collapsible group. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    handleOpen: () => setIsOpen(true),
    handleClose: () => setIsOpen(false),
    handleToggle: () => setIsOpen(!isOpen),
  };
}
