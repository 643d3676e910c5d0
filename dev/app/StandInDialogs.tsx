import { type ReactElement, useSyncExternalStore } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

interface Question {
  title: string;
  choices: { label: string; choose: () => void }[];
}

let questions: Question[] = [];
const listeners = new Set<() => void>();

function setQuestions(next: Question[]): void {
  questions = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows what the system or another company would, and gives the key of the chosen answer. */
export function ask<Answer extends string>(
  title: string,
  labels: Record<Answer, string>,
): Promise<Answer> {
  return new Promise((resolve) => {
    const choices = Object.entries<string>(labels).map(([answer, label]) => ({
      label,
      choose() {
        setQuestions(questions.slice(1));
        resolve(answer as Answer);
      },
    }));
    setQuestions([...questions, { title, choices }]);
  });
}

/** Mounted beside the app. It is plain and in English, so that nobody takes it for a screen of ours. */
export function StandInDialogs(): ReactElement | null {
  const question = useSyncExternalStore(subscribe, () => questions[0]);
  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.sheet}>
          <Text style={styles.note}>Development stand-in</Text>
          <Text style={styles.title}>{question.title}</Text>
          {question.choices.map(({ label, choose }) => (
            <Pressable key={label} role="button" onPress={choose} style={styles.choice}>
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#000000AA',
  },
  sheet: { flexGrow: 0, width: 300, maxHeight: '90%', borderRadius: 8, backgroundColor: '#FFFFFF' },
  note: { paddingHorizontal: 16, paddingTop: 16, color: '#555555', fontSize: 12 },
  title: { padding: 16, paddingTop: 4, color: '#111111', fontSize: 17, fontWeight: '700' },
  choice: { padding: 16, borderTopWidth: 1, borderColor: '#DDDDDD' },
  label: { color: '#0B4FB0', fontSize: 15 },
});
