import { parseLine, type Fields } from './fields';
import { inputArguments } from '../ffmpeg/input';
import { Timeline } from './timeline';

/** `ends` reads the header and the first and last packets; `whole` reads every packet. */
export type Depth = 'ends' | 'whole';

const ENTRIES = [
  'format=format_name,start_time,duration,size',
  'format_tags=creation_time,com.apple.quicktime.creationdate,date',
  'stream=index,codec_type,codec_name,profile,time_base,start_time,duration,nb_frames,bit_rate,' +
    'width,height,sample_aspect_ratio,pix_fmt,field_order,r_frame_rate,avg_frame_rate,' +
    'color_space,color_primaries,color_transfer,sample_fmt,sample_rate,channels,channel_layout',
  'stream_disposition=default,attached_pic,timed_thumbnails,still_image',
  'stream_tags=creation_time,enc_key_id',
  'stream_side_data',
  'packet=stream_index,pts_time,dts_time,duration_time,size,flags',
  'packet_side_data=side_data_type',
].join(':');

// A seek far past the end lands on the last keyframe.
const FIRST_AND_LAST_PACKETS = '%+#240,999999%';

export const probeArguments = (url: string, depth: Depth): string[] => [
  ...inputArguments(url),
  ...(depth === 'ends' ? ['-read_intervals', FIRST_AND_LAST_PACKETS] : []),
  ...['-show_entries', ENTRIES, '-of', 'compact'],
];

/** What ffprobe said about a file, gathered line by line. */
export class Report {
  format: Fields = {};
  readonly streams: Fields[] = [];
  encrypted = false;
  log = '';

  private readonly timelines = new Map<string | undefined, Timeline>();

  /** `clockMayJump` comes from an earlier report, since packets are listed before the header. */
  constructor(
    readonly depth: Depth,
    private readonly clockMayJump = false,
  ) {}

  addLine(line: string): void {
    const { section, fields } = parseLine(line);
    this.encrypted ||= fields.encrypted !== undefined;
    if (section === 'packet') {
      this.timeline({ index: fields.stream_index }).add(fields);
    } else if (section === 'stream') {
      this.streams.push(fields);
    } else if (section === 'format') {
      this.format = fields;
    }
  }

  timeline(stream: Fields): Timeline {
    let timeline = this.timelines.get(stream.index);
    if (!timeline) {
      timeline = new Timeline(this.clockMayJump);
      this.timelines.set(stream.index, timeline);
    }
    return timeline;
  }

  /** MP4, MOV and 3GP share one reader. */
  get isMp4(): boolean {
    return this.format.format_name?.startsWith('mov') ?? false;
  }

  /** MPEG-TS and MPEG-PS have no header: they can be cut and joined anywhere. */
  get isBroadcast(): boolean {
    return this.format.format_name?.startsWith('mpeg') ?? false;
  }
}
