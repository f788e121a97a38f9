/**
 * ICAO code; name; family; first letter of the body; IATA codes; model spellings.
 * A spelling is a pattern for the start of the model name in capitals, without maker, spaces or punctuation.
 * The first that fits wins, so special variants stand before the plain one.
 */
export const TYPE_TABLES = {
  airliner: String.raw`
BCS1;Airbus A220-100;Airbus A220;n;221 CS1;A?2201|CS100|CSERIES(CS)?100|BD5001A10
BCS3;Airbus A220-300;Airbus A220;n;223 CS3;A?2203|CS300|CSERIES(CS)?300|BD5001A11
A3ST;Airbus Beluga;Airbus Beluga;w;ABB;A?300.*(BELUGA|ST$)|BELUGA(ST)?$
A337;Airbus Beluga XL;Airbus Beluga;w;;A?3307|(A?330)?BELUGAXL
A306;Airbus A300-600;Airbus A300;w;AB6 ABY;A?300([BCF]4)?6
A30B;Airbus A300B4;Airbus A300;w;AB3 AB4 ABX;A?300[BCF][24]
A310;Airbus A310;;w;310 312 313 31F 31X 31Y;A?310
A318;Airbus A318;Airbus A320 family;n;318 31A 32C;A?318
A19N;Airbus A319neo;Airbus A320 family;n;31N;A?319(\d{3})?N
A319;Airbus A319;Airbus A320 family;n;319 31B 32D;A?319
A20N;Airbus A320neo;Airbus A320 family;n;32N 32L;A?320(\d{3})?N
A320;Airbus A320;Airbus A320 family;n;320 32A 32V;A?320
A21N;Airbus A321neo;Airbus A320 family;n;32Q;A?321(\d{3})?(N|X?LR)
A321;Airbus A321;Airbus A320 family;n;321 32B 32M 32X;A?321
A332;Airbus A330-200;Airbus A330;w;332 33X 33F;A?330(2|MRTT|F)
A333;Airbus A330-300;Airbus A330;w;333 33Y;A?3303
A338;Airbus A330-800;Airbus A330;w;338;A?330(NEO)?8
A339;Airbus A330-900;Airbus A330;w;339;A?330(9|NEO)
A342;Airbus A340-200;Airbus A340;w;342;A?3402
A343;Airbus A340-300;Airbus A340;w;343;A?3403
A345;Airbus A340-500;Airbus A340;w;345;A?3405
A346;Airbus A340-600;Airbus A340;w;346;A?3406
A359;Airbus A350-900;Airbus A350;w;359;A?350(XWB)?9
A35K;Airbus A350-1000;Airbus A350;w;351;A?350(XWB)?10
A388;Airbus A380;;j;380 388;A?380
B703;Boeing 707;;n;703 707 70F;B?707
B712;Boeing 717;;n;717;B?717
B721;Boeing 727-100;Boeing 727;n;721;B?7271
B722;Boeing 727-200;Boeing 727;n;722 72Y 72W;B?7272
B37M;Boeing 737 MAX 7;Boeing 737;n;7M7;B?737(MAX7|7MAX|7$)
B38M;Boeing 737 MAX 8;Boeing 737;n;7M8;B?737(MAX(8|200)|8(00|200)?MAX|8$|8200)
B39M;Boeing 737 MAX 9;Boeing 737;n;7M9;B?737(MAX9|9(00)?MAX|9$)
B3XM;Boeing 737 MAX 10;Boeing 737;n;7MJ;B?737(MAX10|10MAX|10$)
B732;Boeing 737-200;Boeing 737;n;732 73X;B?7372
B733;Boeing 737-300;Boeing 737;n;733 73C 73Y;B?7373
B734;Boeing 737-400;Boeing 737;n;734 73P 73Q;B?7374
B735;Boeing 737-500;Boeing 737;n;735 73E;B?7375
B736;Boeing 737-600;Boeing 737;n;736;B?737(NG)?6
B737;Boeing 737-700;Boeing 737;n;73G 73W 73R 7S7;B?737(NG)?7
B738;Boeing 737-800;Boeing 737;n;738 73H 73K 73U 7S8;B?737(NG)?8
B739;Boeing 737-900;Boeing 737;n;739 73J 7S9;B?737(NG)?9
BLCF;Boeing 747 Dreamlifter;Boeing 747;j;74B;B?747.*(LCF|DREAMLIFTER)|DREAMLIFTER
B74S;Boeing 747SP;Boeing 747;j;74L;B?747SP
B741;Boeing 747-100;Boeing 747;j;741 74T;B?7471
B742;Boeing 747-200;Boeing 747;j;742 74C 74X;B?7472
B743;Boeing 747-300;Boeing 747;j;743 74D 74U;B?7473
B744;Boeing 747-400;Boeing 747;j;744 74E 74Y 74J;B?7474
B748;Boeing 747-8;Boeing 747;j;748 74H 74N;B?7478
B752;Boeing 757-200;Boeing 757;n;752 75W 75F 75C 75V;B?7572
B753;Boeing 757-300;Boeing 757;n;753 75T;B?7573
B762;Boeing 767-200;Boeing 767;w;762 76X;B?7672
B763;Boeing 767-300;Boeing 767;w;763 76W 76Y 76V;B?7673
B764;Boeing 767-400;Boeing 767;w;764;B?7674
B77L;Boeing 777-200LR / 777F;Boeing 777;w;77L 77F 77X;B?777(2..(LR|F)|F|LR)
B772;Boeing 777-200;Boeing 777;w;772;B?7772
B77W;Boeing 777-300ER;Boeing 777;w;77W;B?7773..ER
B773;Boeing 777-300;Boeing 777;w;773;B?7773
B778;Boeing 777-8;Boeing 777;w;778;B?7778
B779;Boeing 777-9;Boeing 777;w;779;B?777(9|X)
B788;Boeing 787-8;Boeing 787;w;788;B?787(DREAMLINER)?8
B789;Boeing 787-9;Boeing 787;w;789 78S;B?787(DREAMLINER)?9
B78X;Boeing 787-10;Boeing 787;w;781 78J 78X;B?787(DREAMLINER)?10
E290;Embraer E190-E2;Embraer E-Jet;n;290;(E|ERJ|EMB)?190(E2|300)|E2190
E295;Embraer E195-E2;Embraer E-Jet;n;295;(E|ERJ|EMB)?(195E2|19[05]400)|E2195
E75S;Embraer E175 (short wing);Embraer E-Jet;n;;(E|ERJ|EMB)?175SHORT
E75L;Embraer E175;Embraer E-Jet;n;E75 E7W;(E|ERJ|EMB)?(175|170200)
E170;Embraer E170;Embraer E-Jet;n;E70;(E|ERJ|EMB)?170
E195;Embraer E195;Embraer E-Jet;n;E95;(E|ERJ|EMB)?(195|190200)
E190;Embraer E190;Embraer E-Jet;n;E90;(E|ERJ|EMB)?190|LINEAGE
E135;Embraer ERJ 135;Embraer ERJ;n;ER3 ERD;(E|E?RJ|EMB)?1(35(?!BJ)|40)
E145;Embraer ERJ 145;Embraer ERJ;n;ER4;(E|E?RJ|EMB)?145
E120;Embraer EMB 120;;t;EM2;(E|EMB)?120|BRASILIA
CRJX;Bombardier CRJ1000;Bombardier CRJ;n;CRK;(CRJ|REGIONALJET)1000|CL6002E25
CRJ1;Bombardier CRJ100;Bombardier CRJ;n;CR1;(CRJ|REGIONALJET)100
CRJ2;Bombardier CRJ200;Bombardier CRJ;n;CR2;(CRJ|REGIONALJET)200|CL6002B19|CHALLENGER8
CRJ7;Bombardier CRJ700;Bombardier CRJ;n;CR7 CR5;(CRJ|REGIONALJET)(70[012]|550)|CL6002C1
CRJ9;Bombardier CRJ900;Bombardier CRJ;n;CR9 CRA;(CRJ|REGIONALJET)(900|705)|CL6002D
AT43;ATR 42-300;ATR;t;AT4 ATD;ATR423
AT45;ATR 42-500;ATR;t;AT5;ATR425
AT46;ATR 42-600;ATR;t;;ATR426
AT76;ATR 72-600;ATR;t;;ATR726
AT75;ATR 72-500;ATR;t;;ATR72(5|212A)
AT72;ATR 72;ATR;t;AT7 ATF;ATR72
DH8D;De Havilland Dash 8-400;De Havilland Dash 8;t;DH4;(DHC8|DASH8)+Q?4|Q400
DH8C;De Havilland Dash 8-300;De Havilland Dash 8;t;DH3;(DHC8|DASH8)+Q?3|Q300
DH8B;De Havilland Dash 8-200;De Havilland Dash 8;t;DH2;(DHC8|DASH8)+Q?2
DH8A;De Havilland Dash 8-100;De Havilland Dash 8;t;DH1;(DHC8|DASH8)+Q?1
DHC6;De Havilland Twin Otter;;t;DHT;DHC6|TWINOTTER
MD11;McDonnell Douglas MD-11;;w;M11 M1F M1M;MD11
DC10;McDonnell Douglas DC-10;;w;D10 D1C D1F;DC10
MD82;McDonnell Douglas MD-82;McDonnell Douglas MD-80;n;M82;MD82|DC982
MD83;McDonnell Douglas MD-83;McDonnell Douglas MD-80;n;M83;MD83|DC983
MD87;McDonnell Douglas MD-87;McDonnell Douglas MD-80;n;M87;MD87|DC987
MD88;McDonnell Douglas MD-88;McDonnell Douglas MD-80;n;M88;MD88
MD90;McDonnell Douglas MD-90;;n;M90;MD90
DC3;Douglas DC-3;;t;;DC3
DC6;Douglas DC-6;;t;;DC6
L101;Lockheed TriStar;;w;L10;L1011|TRISTAR
CONC;Concorde;;n;SSC;CONCORDE
F100;Fokker 100;;n;100;F(OKKER)?100
F70;Fokker 70;;n;;F(OKKER)?70
F50;Fokker 50;;t;;F(OKKER)?50
RJ85;Avro RJ85;BAe 146 / Avro RJ;n;AR8;(146)?RJ85
RJ1H;Avro RJ100;BAe 146 / Avro RJ;n;AR1;(146)?RJ100
B462;BAe 146-200;BAe 146 / Avro RJ;n;142;1462
B463;BAe 146-300;BAe 146 / Avro RJ;n;143;1463
J328;Dornier 328JET;;n;FRJ;(DO)?328(JET|3)
D328;Dornier 328;;t;D38;(DO)?328
D228;Dornier 228;;t;D28;(DO)?228
SB20;Saab 2000;;t;S20;SAAB2000
SF34;Saab 340;;t;SF3 SFB;SAAB340|SF340
B190;Beechcraft 1900;;t;BE1 BEH;B?1900
SW4;Fairchild Metro;;t;SWM;METRO|SA227
L410;Let L-410;;t;L4T;L?410
BN2P;Britten-Norman Islander;;t;BNI;BN2|ISLANDER
JU52;Junkers Ju 52;;t;;JU52
SU95;Sukhoi Superjet 100;;n;SU9;SUPERJET|SSJ|RRJ95
C919;Comac C919;;n;919;C919
T154;Tupolev Tu-154;;n;TU5;TU154
T204;Tupolev Tu-204;;n;T20;TU2[01]4
IL62;Ilyushin Il-62;;n;IL6;IL62
IL76;Ilyushin Il-76;;w;IL7;IL76
IL96;Ilyushin Il-96;;w;IL9 I93;IL96
A124;Antonov An-124;;j;A4F;AN124
A225;Antonov An-225;;j;A5F;AN225
AN12;Antonov An-12;;t;ANF;AN12
AN26;Antonov An-26;;t;A26;AN26`,
  military: String.raw`
A400;Airbus A400M;;t;;A400|ATLAS
C17;Boeing C-17 Globemaster III;;w;;C17(A|$|GLOBE)|GLOBEMASTER
C5M;Lockheed C-5M Super Galaxy;;j;;C5[ABM]?($|SUPER|GALAXY)
C30J;Lockheed C-130J Super Hercules;;t;;C130J|SUPERHERCULES
C130;Lockheed C-130 Hercules;;t;LOH;C130|HERCULES
C160;Transall C-160;;t;;C160|TRANSALL
C27J;Alenia C-27J Spartan;;t;;C27J
C295;Airbus C295;;t;;C295
E390;Embraer C-390;;n;;K?C390
K35R;Boeing KC-135 Stratotanker;;n;;KC135
E3TF;Boeing E-3 Sentry;;n;;E3[ABC]|E3SENTRY|AWACS
P8;Boeing P-8 Poseidon;;n;;P8A|(P8)?POSEIDON
EUFI;Eurofighter Typhoon;;n;;EUROFIGHTER|EF2000|TYPHOON
TOR;Panavia Tornado;;n;;TORNADO
F16;Lockheed Martin F-16;;n;;F16
F18H;Boeing F/A-18 Hornet;;n;;FA?18
F35;Lockheed Martin F-35;;n;;F35
F5;Northrop F-5 Tiger II;;n;;F5[EF]
PC21;Pilatus PC-21;;t;;PC21
PC7;Pilatus PC-7;;t;;PC7`,
  business: String.raw`
GL7T;Bombardier Global 7500;Bombardier Global;n;;GLOBAL(7[05]|80)00
GL5T;Bombardier Global 5000;Bombardier Global;n;;GLOBAL5
GLEX;Bombardier Global Express;Bombardier Global;n;CCX;GLOBAL(6|EXPRESS|XRS)|BD700
CL35;Bombardier Challenger 350;Bombardier Challenger;n;;CHALLENGER35
CL30;Bombardier Challenger 300;Bombardier Challenger;n;CL3;CHALLENGER300|BD100
CL60;Bombardier Challenger 600;Bombardier Challenger;n;CCJ;CHALLENGER6|CL600(1A|2A|2B16)
LJ35;Learjet 35;Learjet;n;;LEARJET3[56]
LJ40;Learjet 40;Learjet;n;;LEARJET40
LJ45;Learjet 45;Learjet;n;;LEARJET45
LJ60;Learjet 60;Learjet;n;;LEARJET60
LJ75;Learjet 75;Learjet;n;;LEARJET75
G280;Gulfstream G280;Gulfstream;n;;(GULFSTREAM)?G280
GLF6;Gulfstream G650;Gulfstream;n;GJ6;(GULFSTREAM)?G(650|VI$)
GLF5;Gulfstream G550;Gulfstream;n;GJ5;(GULFSTREAM)?G(550|V$|VSP)|GULFSTREAMV$
GLF4;Gulfstream G450;Gulfstream;n;GJ4;(GULFSTREAM)?G(450|IV)|GULFSTREAMIV
GA5C;Gulfstream G500;Gulfstream;n;;(GULFSTREAM)?(GVII)?G500
GA6C;Gulfstream G600;Gulfstream;n;;(GULFSTREAM)?(GVII)?G600
GA7C;Gulfstream G700;Gulfstream;n;;(GULFSTREAM)?(GVIII)?G700
FA10;Dassault Falcon 10;Dassault Falcon;n;DF1;FALCON10(?!X)
F2TH;Dassault Falcon 2000;Dassault Falcon;n;D20;FALCON2000
FA50;Dassault Falcon 50;Dassault Falcon;n;DF5;FALCON50
F900;Dassault Falcon 900;Dassault Falcon;n;DF9;FALCON900
FA6X;Dassault Falcon 6X;Dassault Falcon;n;;FALCON6X
FA7X;Dassault Falcon 7X;Dassault Falcon;n;DF7;FALCON7X
FA8X;Dassault Falcon 8X;Dassault Falcon;n;;FALCON8X
C510;Cessna Citation Mustang;Cessna Citation;n;;(510)?(CITATION)?MUSTANG
C25A;Cessna Citation CJ2;Cessna Citation;n;;525A|(CITATION(JET)?)?CJ2
C25B;Cessna Citation CJ3;Cessna Citation;n;;525B|(CITATION(JET)?)?CJ3
C25C;Cessna Citation CJ4;Cessna Citation;n;;525C(?!IT|J)|(CITATION(JET)?)?CJ4
C25M;Cessna Citation M2;Cessna Citation;n;;(525)?CITATIONM2
C525;Cessna Citation CJ1;Cessna Citation;n;;525|(CITATION(JET)?)?CJ1
C55B;Cessna Citation Bravo;Cessna Citation;n;;(550B?)?CITATIONBRAVO
C550;Cessna Citation II;Cessna Citation;n;;550|CITATIONII$
C56X;Cessna Citation Excel / XLS;Cessna Citation;n;;560XL|CITATION(EXCEL|XLS)
C560;Cessna Citation V;Cessna Citation;n;;560|CITATION(V$|ULTRA|ENCORE)
C68A;Cessna Citation Latitude;Cessna Citation;n;;680A|CITATIONLATITUDE
C680;Cessna Citation Sovereign;Cessna Citation;n;;680|CITATIONSOVEREIGN
C700;Cessna Citation Longitude;Cessna Citation;n;;(700)?CITATIONLONGITUDE
C750;Cessna Citation X;Cessna Citation;n;;(750)?CITATIONX
E50P;Embraer Phenom 100;;n;EP1;(EMB500)?PHENOM100
E55P;Embraer Phenom 300;;n;EP3;(EMB505)?PHENOM300
E545;Embraer Praetor 500;;n;;PRAETOR500|LEGACY450
E550;Embraer Praetor 600;;n;;PRAETOR600|LEGACY500
E35L;Embraer Legacy 600;;n;;LEGACY6|(EMB|ERJ)135BJ
H25B;Hawker 800;;n;H25;HAWKER[789]
BE40;Hawker 400;;n;;HAWKER400$|BEECHJET
PRM1;Beechcraft Premier I;;n;PR1;(390)?PREMIER
HDJT;HondaJet;;n;HHJ;HA420|HONDAJET
EA50;Eclipse 500;;n;;ECLIPSE5
SF50;Cirrus Vision Jet;;n;;SF50|VISIONJET
PC24;Pilatus PC-24;;n;;PC24
PC12;Pilatus PC-12;;t;PL2;PC12
P180;Piaggio Avanti;;t;P18;P180|AVANTI
B350;Beechcraft King Air 350;Beechcraft King Air;t;;(SUPER)?KINGAIRB?3[056]0
BE20;Beechcraft King Air 200;Beechcraft King Air;t;;(B?200)?(SUPER)?KINGAIRB?2
BE9L;Beechcraft King Air 90;Beechcraft King Air;t;;KINGAIR[A-F]?90
TBM9;Daher TBM 900;;t;;TBM9
M600;Piper M600;;t;;M600
PAY2;Piper Cheyenne II;;t;;CHEYENNE`,
  light: String.raw`
C152;Cessna 152;;t;;C?152
C172;Cessna 172 Skyhawk;;t;;[CF]?172
C182;Cessna 182 Skylane;;t;;[CF]?182
C208;Cessna 208 Caravan;;t;;C?208|(GRAND)?CARAVAN
T206;Cessna T206 Stationair;;t;;T206
P28A;Piper PA-28 Cherokee;;t;;PA28
PA34;Piper PA-34 Seneca;;t;;PA34
DA40;Diamond DA40;;t;;DA40
DA42;Diamond DA42;;t;;DA42
DA62;Diamond DA62;;t;;DA62
SR20;Cirrus SR20;;t;;SR20
SR22;Cirrus SR22;;t;;SR22
PC6T;Pilatus PC-6 Turbo Porter;;t;PL6;PC6
AN2;Antonov An-2;;t;;AN2$
EC35;Airbus H135;;t;;(H|EC)135
EC45;Airbus H145;;t;;(H|EC)145|BK117`,
};

/** Family; IATA codes that name no single type; spellings, as above. */
export const FAMILY_TABLE = String.raw`
Airbus A220;220;A?220|CSERIES
Airbus A300;;A?300
Airbus A320 family;32S;A?320(FAM|SERIE)|A32X|A?31[89](A?3[12][019])+|A?320A?321
Airbus A330;330;A?330
Airbus A340;340;A?340
Airbus A350;350;A?350
Boeing 727;727;B?727
Boeing 737;737 73F 73M;B?737
Boeing 747;747 74F 74M;B?747|JUMBO
Boeing 757;757;B?757
Boeing 767;767 76F;B?767
Boeing 777;777;B?777|TRIPLESEVEN
Boeing 787;787;B?787|DREAMLINER
Embraer E-Jet;EMJ;EJET
Embraer ERJ;ERJ;ERJ$
Bombardier CRJ;CRJ;CRJ|REGIONALJET
ATR;ATR;ATR
De Havilland Dash 8;DH8;DHC8|DASH8
McDonnell Douglas MD-80;M80;MD8
BAe 146 / Avro RJ;146 ARJ;146|RJ$
Bombardier Global;;GLOBAL
Bombardier Challenger;;CHALLENGER
Learjet;LRJ;LEARJET
Gulfstream;GRJ;GULFSTREAM
Dassault Falcon;DFL;FALCON
Cessna Citation;CNJ;CITATION
Beechcraft King Air;;(SUPER)?KINGAIR`;
