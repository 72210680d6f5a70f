import { Card, Chip, ChipGroup, Column, IconTile, Row, Text } from '../../components/ui';
import { formatCount } from '../../domain/text/format';

function formatRowNumbers([firstRowNumber, ...otherRowNumbers]) {
  const suffix = otherRowNumbers.length > 0 ? ` and ${formatCount(otherRowNumbers.length, 'other')}` : '';
  return `Row ${firstRowNumber}${suffix}`;
}

export function QuestionCard({ question, answer, onAnswer }) {
  const isAnswered = answer !== undefined;
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <IconTile icon={isAnswered ? 'check' : 'help'} tone={isAnswered ? 'primary' : 'accent'} />
          <Column isFlexible>
            <Text variant="bodyStrong">{question.prompt}</Text>
            <Text variant="caption" color="textMuted">
              {formatRowNumbers(question.rowNumbers)}
            </Text>
          </Column>
        </Row>
        <ChipGroup>
          {question.options.map(({ value, label }) => (
            <Chip
              key={label}
              title={label}
              isSelected={value === answer}
              onPress={() => onAnswer(question, value)}
            />
          ))}
        </ChipGroup>
      </Column>
    </Card>
  );
}
