import type { RaffleStatus } from '@domain/raffles/raffle';

export type RafflesRoutes = {
  RaffleDetail: { raffleId: string };
  AdminRaffles: { status?: RaffleStatus } | undefined;
  AdminRaffle: { raffleId: string };
  RaffleForm: { raffleId?: string } | undefined;
};
