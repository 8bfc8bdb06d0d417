import { certificateNumber, type Certificate } from './certificates';
import type { HostSpec, LabHost } from './types/equipment';
import type { HostReply, HostRequest } from './types/wire';

/** Anything with an address, a certificate and a power switch. */
export abstract class Host implements LabHost {
  readonly name: string;
  address: string;
  readonly port: number;
  readonly onInternet: boolean;
  readonly publiclyTrusted: boolean;
  powered = true;
  private certificateIndex: number;

  constructor(
    spec: Omit<HostSpec, 'handle'>,
    private readonly nextCertificateIndex: () => number,
  ) {
    this.name = spec.name;
    this.address = spec.address;
    this.port = spec.port ?? 443;
    this.onInternet = spec.onInternet ?? false;
    this.publiclyTrusted = spec.publiclyTrusted ?? false;
    this.certificateIndex = nextCertificateIndex();
  }

  abstract handle(request: HostRequest): HostReply | Promise<HostReply>;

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

  /** Traffic passes between it and the rest of the shop's network. */
  get onLan(): boolean {
    return this.answering;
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
