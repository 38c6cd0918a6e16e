import Sheet from '@grassline/mobile/components/ui/Sheet.jsx';
import TapButton from '@grassline/mobile/components/ui/TapButton.jsx';
import Type from '@grassline/mobile/components/ui/Type.jsx';
import { SchemeContext } from '@grassline/mobile/hooks/useTheme.js';
import { phoneStorage } from '@grassline/mobile/services/device/phoneStorage.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createLocalBilling, PRICE } from './localBilling.js';

const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

const SHEETS = {
  purchase: {
    text: `Grassline Pro, ${PRICE.amount} each ${PRICE.period}. No money changes hands.`,
    choices: { approve: 'Approve the payment', decline: 'Decline the payment' },
  },
  manage: {
    text: 'Choose what happens to this device’s subscription.',
    choices: { renew: 'Renew it', refund: 'Refund it', expire: 'Let it expire' },
  },
  empty: { text: 'Nothing has been bought on this device.', choices: {} },
};

/**
 * Shows a sheet wherever a real store would show its own.
 * @param {{ children: (billing: object) => React.ReactNode }} props
 */
const TestStore = ({ children }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [question, setQuestion] = useState(null);
  const [billing] = useState(() =>
    createLocalBilling({
      storage: phoneStorage,
      nowMs: () => Date.now(),
      newId: randomUUID,
      ask: (sheet) => new Promise((resolve) => setQuestion({ ...SHEETS[sheet], resolve })),
    }),
  );

  const answer = (choice) => {
    question.resolve(choice);
    setQuestion(null);
  };

  return (
    <>
      {children(billing)}
      {question && (
        <SchemeContext value={scheme}>
          <SafeAreaInsetsContext value={INSETS}>
            <Sheet isOpen title="Test store" onClose={() => answer(null)}>
              <Type tone="muted">{question.text}</Type>
              {Object.entries(question.choices).map(([choice, label]) => (
                <TapButton
                  key={choice}
                  variant="outline"
                  label={label}
                  onPress={() => answer(choice)}
                />
              ))}
            </Sheet>
          </SafeAreaInsetsContext>
        </SchemeContext>
      )}
    </>
  );
};

export default TestStore;
