import { certificateNumber, type Certificate } from './certificates';
import type { IpNode } from './net/types';
import type { HostSpec, LabHost } from './types/equipment';
import type { HostReply, HostRequest } from './types/wire';

/** Anything with an address, a certificate and a power switch. */
export abstract class Host implements LabHost {
  readonly name: string;
  readonly port: number;
  readonly onInternet: boolean;
  readonly publiclyTrusted: boolean;
  /** Null for one that is simply on the shop's network, or on the internet. */
  readonly node: IpNode | null = null;
  powered = true;
  private ownAddress: string;
  private certificateIndex: number;

  constructor(
    spec: Omit<HostSpec, 'handle'>,
    private readonly nextCertificateIndex: () => number,
  ) {
    this.name = spec.name;
    this.ownAddress = spec.address;
    this.port = spec.port ?? 443;
    this.onInternet = spec.onInternet ?? false;
    this.publiclyTrusted = spec.publiclyTrusted ?? false;
    this.certificateIndex = nextCertificateIndex();
  }

  abstract handle(request: HostRequest): HostReply | Promise<HostReply>;

  get address(): string {
    return this.ownAddress;
  }

  set address(address: string) {
    this.ownAddress = address;
    this.moved();
  }

  get url(): string {
    return new URL(`https://${this.address}:${this.port}`).origin;
  }

  get certificate(): Certificate {
    return certificateNumber(this.certificateIndex);
  }

  get pin(): string {
    return this.certificate.pin;
  }

  /** It would answer a client that is connected straight to it. */
  get answering(): boolean {
    return this.powered;
  }

  /** A connection to its HTTPS port is refused at once. */
  get refusesHttps(): boolean {
    return false;
  }

  powerOff(): void {
    this.powered = false;
  }

  powerOn(): void {
    this.powered = true;
  }

  replaceCertificate(): void {
    this.certificateIndex = this.nextCertificateIndex();
  }

  protected moved(): void {}
}

export class CustomHost extends Host {
  constructor(
    private readonly spec: HostSpec,
    nextCertificateIndex: () => number,
  ) {
    super(spec, nextCertificateIndex);
  }

  handle(request: HostRequest): HostReply | Promise<HostReply> {
    return this.spec.handle(request);
  }
}
