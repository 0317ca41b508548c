import { onAuthStateChanged, signInWithEmailAndPassword, type Auth } from "firebase/auth";
import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { BUILDERS, DEMO_PASSWORD, type Builder } from "../demo/builders";

function labelOf({ handle, is_moderator, garage_public }: Builder): string {
  return [`@${handle}`, is_moderator && "moderator", !garage_public && "private"].filter(Boolean).join(" · ");
}

function Row({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => pressed && styles.pressed}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

function DemoLogins({ auth }: { auth: Auth }): ReactElement {
  const [open, setOpen] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);

  return (
    <View style={styles.menu}>
      <Row label={open ? "Close" : "Demo logins"} onPress={() => setOpen(!open)} />
      {open && (
        <ScrollView>
          {failure && <Text style={[styles.label, styles.failure]}>{failure.message}</Text>}
          {BUILDERS.map((builder) => (
            <Row
              key={builder.id}
              label={labelOf(builder)}
              onPress={() => signInWithEmailAndPassword(auth, builder.email, DEMO_PASSWORD).catch(setFailure)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

/** The app, with a menu of the demo's logins over its corner while nobody is signed in. */
export function withDemoSignIn(App: ComponentType, auth: Auth): ComponentType {
  function WhileSignedOut(): ReactElement | null {
    const [signedOut, setSignedOut] = useState(false);
    useEffect(() => onAuthStateChanged(auth, (user) => setSignedOut(!user)), []);
    return signedOut ? <DemoLogins auth={auth} /> : null;
  }

  return function AppWithDemoSignIn() {
    return (
      <View style={styles.screen}>
        <App />
        <WhileSignedOut />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  menu: {
    position: "absolute",
    top: 8 + (initialWindowMetrics?.insets.top ?? 0),
    right: 8,
    maxWidth: 240,
    maxHeight: "80%",
    overflow: "hidden",
    borderRadius: 16,
    backgroundColor: "#1C222DF2",
  },
  label: { paddingHorizontal: 14, paddingVertical: 11, color: "#F5F7FA", fontSize: 13, textAlign: "right" },
  failure: { color: "#FF8A8A" },
  pressed: { opacity: 0.6 },
});
