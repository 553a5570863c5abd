import clsx from 'clsx';
import { router, usePathname } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Avatar, CountDot, Icon, Mark, Row, Rule, Text, View } from '@/components/ui';
import { useBusiness, useMe } from '@/hooks/useSession';
import { type Destination, DESTINATIONS, isAt, MORE, REQUESTS } from './destinations';
import { useNewRequestCount } from './useNewRequests';

/** Screens that are open on the stack are closed on the way, so that they do not pile up through a day. */
function open({ href }: Destination): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function Sidebar(): ReactNode {
  const me = useMe();
  const business = useBusiness();
  const pathname = usePathname();
  const newRequests = useNewRequestCount();
  const { tabs, groups } = DESTINATIONS[me.role];

  function drawLink(destination: Destination): ReactNode {
    const { href, label, icon } = destination;
    const current = isAt(pathname, destination);
    return (
      <Pressable
        key={href}
        role="button"
        aria-label={label}
        aria-current={current ? 'page' : undefined}
        onPress={() => open(destination)}
        className={clsx(
          'min-h-target flex-row items-center gap-3 rounded-full px-3.5 active:opacity-60',
          current ? 'bg-blue-fill' : 'hover:bg-page',
        )}
      >
        <Icon name={current ? icon : `${icon}-outline`} ink={current ? 'blue' : 'muted'} />
        <Text variant={current ? 'strong' : 'value'} ink={current ? 'blue' : 'ink'} className="flex-1">
          {label}
        </Text>
        {destination === REQUESTS && <CountDot count={newRequests} />}
      </Pressable>
    );
  }

  return (
    <View role="navigation" className="w-sidebar border-r border-line bg-white">
      <View className="flex-row items-center gap-2 px-6 pt-6 pb-4">
        <Mark size="small" />
        <Text variant="display" ink="blue">
          Crewlark
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-2.5 px-3.5 py-1">
        {[tabs, ...groups].map((group, index) => (
          <Fragment key={group[0].href}>
            {index > 0 && <Rule />}
            <View className="gap-0.5">{group.map(drawLink)}</View>
          </Fragment>
        ))}
      </ScrollView>
      <View className="px-3.5">
        <Rule />
        <Row
          lead={<Avatar name={me.name} />}
          title={me.name}
          detail={business.name}
          end={false}
          onPress={() => open(MORE)}
        />
      </View>
    </View>
  );
}
