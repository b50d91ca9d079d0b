import type { Billing } from "@/services/billing"

export class FakeBilling implements Billing {
  async buy() {}
}
