import { formatPhone, parsePhone, type PhoneErrorCode } from '@freguesia/domain/phone';
import type { ReactElement } from 'react';
import type { ContactCandidate } from '../../lib/customers/contactCandidates';
import { formatBirthday } from '../../lib/customers/customerLabels';
import type { ContactSelection } from '../../lib/customers/useContactSelection';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';

const PHONE_ERROR_LABELS: Partial<Record<PhoneErrorCode, string>> = {
  missingAreaCode: 'falta o DDD',
  foreignNumber: 'de outro país',
  serviceNumber: 'de atendimento',
};

function describePhone({ details, invalidPhoneTexts: [invalidText] }: ContactCandidate): string {
  if (details.phone) return formatPhone(details.phone);
  if (!invalidText) return 'Sem telefone';
  const result = parsePhone(invalidText);
  const errorLabel = 'errorCode' in result && PHONE_ERROR_LABELS[result.errorCode];
  return `${invalidText} (${errorLabel || 'número inválido'})`;
}

export function ContactRow({
  candidate,
  selection,
}: {
  candidate: ContactCandidate;
  selection: ContactSelection;
}): ReactElement {
  const { contactId, details } = candidate;
  const birthdayText = formatBirthday({ ...details, birthYear: null });
  const isSelected = selection.isSelected(candidate);
  const rowProps = {
    title: details.name,
    subtitle: birthdayText ? `${describePhone(candidate)}\nAniversário em ${birthdayText}` : describePhone(candidate),
    leading: <Avatar id={contactId} name={details.name} />,
  };

  if (selection.isCustomer(candidate)) return <ListRow {...rowProps} trailing={<Badge label="Já é cliente" />} />;

  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      subtitleColor={details.phone ? 'muted' : 'warning'}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={() => selection.setSelected([candidate], !isSelected)}
    />
  );
}
