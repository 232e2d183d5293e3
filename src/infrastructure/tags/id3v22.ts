import { concatenateBytes, getCharacterCodes } from '@/src/domain/tags/bytes';

import type { Id3Frame } from './id3v2-frames';

/** Each ID3v2.2 frame id with the ID3v2.3 id of the same body layout, iTunes frames included. */
const FRAME_ID_PAIRS = `
	BUF:RBUF CNT:PCNT COM:COMM CRA:AENC EQU:EQUA ETC:ETCO GEO:GEOB GP1:GRP1 IPL:IPLS MCI:MCDI
	MLL:MLLT MVI:MVIN MVN:MVNM PCS:PCST POP:POPM REV:RVRB RVA:RVAD SLT:SYLT STC:SYTC TAL:TALB
	TBP:TBPM TCM:TCOM TCO:TCON TCP:TCMP TCR:TCOP TCT:TCAT TDA:TDAT TDR:TDRC TDS:TDES TDY:TDLY
	TEN:TENC TFT:TFLT TID:TGID TIM:TIME TKE:TKEY TKW:TKWD TLA:TLAN TLE:TLEN TMT:TMED TOA:TOPE
	TOF:TOFN TOL:TOLY TOR:TORY TOT:TOAL TP1:TPE1 TP2:TPE2 TP3:TPE3 TP4:TPE4 TPA:TPOS TPB:TPUB
	TRC:TSRC TRD:TRDA TRK:TRCK TS2:TSO2 TSA:TSOA TSC:TSOC TSI:TSIZ TSP:TSOP TSS:TSSE TST:TSOT
	TT1:TIT1 TT2:TIT2 TT3:TIT3 TXT:TEXT TXX:TXXX TYE:TYER UFI:UFID ULT:USLT WAF:WOAF WAR:WOAR
	WAS:WOAS WCM:WCOM WCP:WCOP WFD:WFED WPB:WPUB WXX:WXXX`;

const FRAME_IDS = new Map(
	FRAME_ID_PAIRS.trim()
		.split(/\s+/)
		.map((pair) => [pair.slice(0, 3), pair.slice(4)])
);

/** An unknown frame is kept under the prefix that ID3v2.3 reserves for experimental frames. */
export function upgradeId3v22Frame({ id, body }: Id3Frame): Id3Frame {
	if (id === 'PIC') return { id: 'APIC', body: upgradePictureBody(body) };
	return { id: FRAME_IDS.get(id) ?? `X${id}`, body };
}

/** Replaces the three-letter image format, which follows the encoding byte, with a MIME type. */
function upgradePictureBody(body: Uint8Array): Uint8Array {
	const imageFormat = String.fromCharCode(...body.subarray(1, 4)).toLowerCase();
	const subtype = ['png', 'gif', 'bmp'].includes(imageFormat) ? imageFormat : 'jpeg';
	return concatenateBytes([
		body.subarray(0, 1),
		getCharacterCodes(`image/${subtype}\0`),
		body.subarray(4),
	]);
}
