import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Button, Chip, radii, Section, spacing, Wrap } from '@/components/ui';
import { typeset } from '@/src/i18n/typeset';
import { SAMPLE_SITE, samplePhotoSource } from './sampleSeller';

const BANK_URL = 'https://paiement.banque.example/verification';
const THANKS_URL = `${SAMPLE_SITE}/merci`;

interface Content {
  title: string;
  text: string;
  link?: { label: string; url: string };
}

const PRODUCT_PAGE: Content = {
  title: 'Le Comptoir du secours',
  text: 'En stock, livré sous 48 h. Ce vendeur est fictif : rien n’est vendu ici.',
  link: { label: 'Payer par carte', url: BANK_URL },
};

const CHECKOUT_PAGES: Record<string, Content> = {
  [BANK_URL]: {
    title: 'Votre banque',
    text: 'Confirmez votre achat auprès du Comptoir du secours.',
    link: { label: 'Confirmer le paiement', url: THANKS_URL },
  },
  [THANKS_URL]: { title: 'Merci pour votre commande', text: 'Aucune somme n’a été débitée.' },
};

interface Props {
  url: string;
  onFollow: (url: string) => void;
  onRefuse: () => void;
  onFail: () => void;
}

/** A page of the made-up seller or of its bank, with a way to try what can go wrong. */
export function SamplePage({ url, onFollow, onRefuse, onFail }: Props): ReactElement {
  const content = CHECKOUT_PAGES[url] ?? PRODUCT_PAGE;
  const { title, text, link } = content;
  return (
    <ScrollView key={url} contentContainerStyle={styles.page}>
      <AppText role="heading" variant="title" color="good">
        {title}
      </AppText>
      {content === PRODUCT_PAGE && <Image source={samplePhotoSource(url)} style={styles.photo} />}
      <AppText>{typeset(text)}</AppText>
      {link && <Button look="good" label={link.label} onPress={() => onFollow(link.url)} />}
      <Section title="Simuler">
        <Wrap>
          <Chip label="Un lien non sécurisé" onPress={onRefuse} />
          <Chip label="Une panne" onPress={onFail} />
        </Wrap>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg },
  photo: { width: 240, height: 240, alignSelf: 'center', borderRadius: radii.xs },
});
