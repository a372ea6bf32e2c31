import { View } from 'react-native';
import { RadioOption } from '../../components/RadioOption';
import type { BillingPlan } from '../../services/device';
import { layout } from '../../styles/layout';

interface PlanListProps {
  plans: BillingPlan[];
  selectedId: string;
  onSelect: (planId: string) => void;
}

export function PlanList({ plans, selectedId, onSelect }: PlanListProps) {
  return (
    <View role="radiogroup" aria-label="Plan" style={layout.stack}>
      {plans.map(({ id, name, priceText, period }) => (
        <RadioOption
          key={id}
          title={name}
          description={`Renews every ${period}`}
          value={priceText}
          valueNote={`a ${period}`}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
