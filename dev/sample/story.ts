import type { DefaultProfileKey } from '@models/access/defaultProfiles';
import { addDays, dayOf, HOUR, instantAt, MINUTE } from '@models/core/time';
import { fold } from '@models/core/words';
import type { Transact } from '@server/data/decideOn';
import { foundPlant, type PlantOptions } from '../../test/kit/plant';

export interface Login {
  profile: string;
  email: string;
  password: string;
}

/** The sample plant's people, and a list of scenes that each area adds to and that is played in time order. */
export async function beginStory(
  transact: Transact,
  logins: Login[],
  options?: PlantOptions,
) {
  const plant = await foundPlant(transact, {
    ...options,
    name: 'Riverside Dairy',
    adminName: 'Grace Adeyemi',
  });
  const now = Math.floor(Date.now() / MINUTE) * MINUTE;
  const scenes: { at: number; play(): Promise<unknown> }[] = [];

  const lead = (
    name: string,
    profile: DefaultProfileKey,
    laborRate: number | null = null,
  ) =>
    plant.hire(name, profile, {
      laborRate,
      email:
        logins.find(login => login.profile.toLowerCase() === profile)?.email ??
        '',
    });
  const extra = (
    name: string,
    profile: DefaultProfileKey,
    laborRate: number | null = null,
  ) =>
    plant.hire(name, profile, {
      laborRate,
      email: `${fold(name).replace(' ', '.')}@riverside.example`,
    });

  return {
    plant,
    id: plant.id,
    now,
    people: {
      admin: await lead('Grace Adeyemi', 'admin'),
      planner: await lead('Lena Brandt', 'planner'),
      technician: await lead('Ravi Kumar', 'technician', 4200),
      requester: await lead('Tom Walsh', 'requester'),
      storekeeper: await lead('Sam Tate', 'storekeeper'),
      manager: await lead('Nadia Haddad', 'manager'),
      omar: await extra('Omar Diaz', 'planner'),
      ana: await extra('Ana Mendes', 'technician', 4600),
      jon: await extra('Jon Okafor', 'technician', 3800),
      mei: await extra('Mei Sato', 'technician', 4400),
      ines: await extra('Inês Rocha', 'requester'),
    },
    hoursAgo: (hours: number) => now - Math.round(hours * HOUR),
    /** A local time on a day counted from today: `day(-1, '09:30')`. */
    day: (offset: number, time: string) =>
      instantAt(
        addDays(dayOf(now, plant.timeZone), offset),
        time,
        plant.timeZone,
      ),

    /** Adds a scene, played with the clock at that moment. One in the future never plays. */
    at(at: number, play: () => Promise<unknown>) {
      if (at <= now) scenes.push({ at, play });
    },

    async playUntil(end: number) {
      scenes.sort((a, b) => a.at - b.at);
      const due = scenes.filter(({ at }) => at < end).length;
      for (const { at, play } of scenes.splice(0, due)) {
        plant.setClock(at);
        await play();
      }
    },
  };
}

export type Story = Awaited<ReturnType<typeof beginStory>>;
