import Ambulance from 'lucide-react-native/icons/ambulance';
import Clock from 'lucide-react-native/icons/clock';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { copy } from '@/src/i18n/copy';
import { useUser } from '@/src/store/hooks';
import { Banner } from '@/src/ui/Banner';
import { Rows } from '@/src/ui/Card';
import { Page } from '@/src/ui/page/Page';
import { SectionLabel } from '@/src/ui/SectionLabel';
import { Passage } from './Passage';

const words = copy.privacy.plainWords;

export function PlainWordsScreen(): ReactNode {
  const { role } = useUser();

  return (
    <Page overline={copy.settings.title} title={words.title}>
      <Banner tone="accent" icon={ShieldCheck} {...words.promise} />
      <SectionLabel title={words.whoSees} />
      {role === 'patient' ? (
        <Rows>
          <Passage icon={User} {...words.you} />
          <Passage icon={Hospital} tone="blue" {...words.facilities} />
          <Passage icon={Ambulance} tone="danger" {...words.crews} />
          <Passage icon={Users} tone="violet" {...words.others} />
        </Rows>
      ) : (
        <Rows>
          <Passage icon={Users} title={words.atWork} text={words.work[role]} />
        </Rows>
      )}
      <SectionLabel title={words.whereKept} />
      <Rows>
        <Passage icon={Smartphone} {...words.phone} />
        <Passage icon={Server} {...words.server} />
        {role === 'patient' && <Passage icon={MapPin} {...words.location} />}
        <Passage icon={Clock} {...words.howLong} />
      </Rows>
    </Page>
  );
}
