import { Card } from '../Card';
import { Section } from '../Section';
import { Column } from '../Stack';

/** A group of fields, under an overline if it has a `title`. */
export function FormCard({ title, children }) {
  const card = (
    <Card>
      <Column gap="md">{children}</Column>
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}
