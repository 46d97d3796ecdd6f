import {
  type ClientFilter,
  countActiveFilters,
  EMPTY_CLIENT_FILTER,
  formatDate,
  getCountryName,
  getNextSeasonEnd,
  getPositionLabel,
} from '@openside/domain';
import { type ReactElement, type ReactNode, useState } from 'react';

import { CountryPicker } from '@/components/forms/country-field';
import { FieldFrame } from '@/components/forms/field-frame';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { DateTimePrompt } from '@/components/primitives/date-time-prompt';
import { Row } from '@/components/primitives/stack';
import { CLIENT_TYPE_LABELS, JIFF_STATUS_LABELS } from '@/constants/labels/clients';
import { useToday } from '@/hooks/use-today';
import { toChoices, toggleValue } from '@/utils/choices';

import { PositionPicker } from './position-field';

function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row wrap>{children}</Row>
    </FieldFrame>
  );
}

interface ClientFilterPanelProps {
  filter: ClientFilter;
  onChange(changes: Partial<ClientFilter>): void;
}

export function ClientFilterPanel({ filter, onChange }: ClientFilterPanelProps): ReactElement {
  const {
    type,
    positions,
    contractEndsFrom,
    contractEndsBy,
    eligibleCountry,
    jiffStatus,
    isWithoutClub,
    isArchived,
  } = filter;
  const today = useToday();
  const seasonEnd = getNextSeasonEnd(today);
  const [openPicker, setOpenPicker] = useState<'positions' | 'date' | 'country' | null>(null);

  function closePicker(): void {
    setOpenPicker(null);
  }

  return (
    <Card>
      <ChipGroup label="Position">
        {positions.map((position) => (
          <Chip
            key={position}
            label={getPositionLabel(position)}
            icon="close"
            isSelected
            onPress={() => onChange({ positions: toggleValue(positions, position) })}
          />
        ))}
        <Chip label="Choose positions" icon="add" onPress={() => setOpenPicker('positions')} />
      </ChipGroup>
      <ChipGroup label="Contract ends on or before">
        {[...new Set([seasonEnd, contractEndsBy ?? seasonEnd])].map((date) => (
          <Chip
            key={date}
            label={formatDate(date)}
            isSelected={date === contractEndsBy}
            onPress={() => onChange({ contractEndsBy: date === contractEndsBy ? null : date })}
          />
        ))}
        <Chip label="Another date" icon="calendar-outline" onPress={() => setOpenPicker('date')} />
      </ChipGroup>
      <ChipGroup label="Eligible or capped for">
        {eligibleCountry ? (
          <Chip
            label={getCountryName(eligibleCountry)}
            icon="close"
            isSelected
            onPress={() => onChange({ eligibleCountry: null })}
          />
        ) : (
          <Chip label="Choose a country" icon="add" onPress={() => setOpenPicker('country')} />
        )}
      </ChipGroup>
      <ChipGroup label="JIFF">
        {toChoices(JIFF_STATUS_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            aria-label={`JIFF ${value}`}
            isSelected={value === jiffStatus}
            onPress={() => onChange({ jiffStatus: value === jiffStatus ? null : value })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Type">
        {toChoices(CLIENT_TYPE_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === type}
            onPress={() => onChange({ type: value === type ? null : value })}
          />
        ))}
      </ChipGroup>
      <ChipGroup label="Only">
        <Chip
          label="Under contract"
          isSelected={Boolean(contractEndsFrom)}
          onPress={() => onChange({ contractEndsFrom: contractEndsFrom ? null : today })}
        />
        <Chip
          label="Without a club"
          isSelected={isWithoutClub}
          onPress={() => onChange({ isWithoutClub: !isWithoutClub })}
        />
        <Chip
          label="Archived"
          isSelected={isArchived}
          onPress={() => onChange({ isArchived: !isArchived })}
        />
      </ChipGroup>
      {countActiveFilters(filter) > 0 && (
        <Button
          label="Clear filters"
          variant="secondary"
          compact
          onPress={() => onChange(EMPTY_CLIENT_FILTER)}
        />
      )}

      {openPicker === 'positions' && (
        <PositionPicker
          isMultiple
          selectedValues={positions}
          onSelect={(position) => onChange({ positions: toggleValue(positions, position) })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'date' && (
        <DateTimePrompt
          title="Contract ends on or before"
          mode="date"
          initialValue={contractEndsBy ?? seasonEnd}
          onConfirm={(date) => onChange({ contractEndsBy: date })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'country' && (
        <CountryPicker
          includesHomeNations
          selectedValues={[]}
          onSelect={(country) => onChange({ eligibleCountry: country })}
          onClose={closePicker}
        />
      )}
    </Card>
  );
}
