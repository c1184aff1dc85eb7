import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from 'react-native';
import { Button, IconDisc, Notice, Stack } from '@components/ui';
import { common } from '@i18n/common';
import { reels } from '@i18n/content';
import type { Reel } from '@marea/core';
import { serverAddress } from '@platform/serverAddress';
import { Video } from '@platform/Video';
import { space, useColors } from '@theme/index';
import { useOnStage } from '../useOnStage';

export function Poster({ reel }: { reel: Reel }): ReactElement {
  return (
    <Image
      aria-hidden
      source={{ uri: serverAddress + reel.poster_url }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Mounted for the visible reel alone, so no other can play or download. */
export function ReelPlayer({ reel }: { reel: Reel }): ReactElement {
  const colors = useColors();
  const onStage = useOnStage();
  const [paused, setPaused] = useState(false);
  const [stage, setStage] = useState<'loading' | 'ready' | 'failed'>('loading');

  if (stage === 'failed')
    return (
      <Stack style={styles.failure}>
        <Notice tone="danger" message={reels.failed} />
        <Button
          variant="secondary"
          icon="retry"
          label={common.retry}
          onPress={() => setStage('loading')}
        />
      </Stack>
    );
  return (
    <>
      <Video
        uri={serverAddress + reel.video_url}
        paused={paused || !onStage}
        onReady={() => setStage('ready')}
        onHalted={() => setPaused(true)}
        onError={() => setStage('failed')}
      />
      {stage === 'loading' && <Poster reel={reel} />}
      <Pressable
        role="button"
        aria-label={(paused ? reels.play : reels.pause)(reel.title)}
        onPress={() => setPaused(!paused)}
        style={[StyleSheet.absoluteFill, styles.centre]}
      >
        {paused && <IconDisc icon="play" size={72} />}
        {!paused && stage === 'loading' && (
          <View aria-hidden>
            <ActivityIndicator size="large" color={colors.brand} />
          </View>
        )}
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  failure: { flex: 1, justifyContent: 'center', padding: space.xl },
});
