/**
 * ICAO code; IATA code; name; other names, separated by "/".
 * Where airlines share an IATA code, the first one owns flight numbers with that prefix.
 */
export const AIRLINE_TABLE = `
DLH;LH;Lufthansa;Deutsche Lufthansa/Lufthansa German Airlines
GEC;LH;Lufthansa Cargo
CLH;CL;Lufthansa CityLine;CityLine
LHX;VL;Lufthansa City Airlines
OCN;4Y;Discover Airlines;Eurowings Discover
EWG;EW;Eurowings
EWL;E6;Eurowings Europe
CFG;DE;Condor;Condor Flugdienst
TUI;X3;TUIfly;TUI fly Deutschland
SDR;SR;Sundair
GER;ZQ;German Airways
NGN;KK;Leav Aviation
BOX;3S;AeroLogic
BCS;QY;European Air Transport;DHL/EAT Leipzig
DHK;D0;DHL Air UK
DHA;Q7;DHL Air Austria
GAF;;Luftwaffe;German Air Force/Flugbereitschaft
BER;;Air Berlin
GWI;4U;Germanwings
GMI;;Germania
LTU;;LTU
HLF;;Hapag-Lloyd Flug;Hapagfly
AUA;OS;Austrian Airlines
EJU;EC;easyJet Europe
PEV;PE;People's;Peoples Viennaline
NLY;;Niki
GAC;;GlobeAir
SWR;LX;Swiss;Swiss International Air Lines
EDW;WK;Edelweiss Air
OAW;2L;Helvetic Airways
CSW;CS;Chair Airlines
EZS;DS;easyJet Switzerland
SAZ;;Rega;Swiss Air-Ambulance
SUI;;Schweizer Luftwaffe;Swiss Air Force
EZY;U2;easyJet;easyJet UK
RYR;FR;Ryanair
RUK;RK;Ryanair UK
MAY;AL;Malta Air
RYS;RR;Buzz;Ryanair Sun
LDA;LW;Lauda Europe
WZZ;W6;Wizz Air;Wizz Air Hungary
WMT;W4;Wizz Air Malta
WUK;W9;Wizz Air UK
BAW;BA;British Airways
CFE;CJ;BA CityFlyer
VIR;VS;Virgin Atlantic
EXS;LS;Jet2;Jet2.com
TOM;BY;TUI Airways
LOG;LM;Loganair
AWC;ZT;Titan Airways
EIN;EI;Aer Lingus
BCY;WX;CityJet
ABR;5H;ASL Airlines Ireland
TAY;3V;ASL Airlines Belgium
FPO;5O;ASL Airlines France
AFR;AF;Air France
HOP;A5;Air France Hop;HOP!
TVF;TO;Transavia France
CCM;XK;Air Corsica
FWI;TX;Air Caraïbes
TJT;T7;Twin Jet
BGA;;Airbus Transport International
KLM;KL;KLM;KLM Royal Dutch Airlines
KLC;WA;KLM Cityhopper
TRA;HV;Transavia
MPH;MP;Martinair
TFL;OR;TUI fly Netherlands
CND;CD;Corendon Dutch Airlines
BEL;SN;Brussels Airlines
JAF;TB;TUI fly Belgium
CHG;X7;Challenge Airlines
LGL;LG;Luxair
CLX;CV;Cargolux
ICV;C8;Cargolux Italia
ITY;AZ;ITA Airways
AZA;AZ;Alitalia
DLA;EN;Air Dolomiti
NOS;NO;Neos
SWU;BQ;SkyAlps
AEZ;XZ;Aeroitalia
KMM;KM;KM Malta Airlines
AMC;KM;Air Malta
MLH;;Avion Express Malta
HFM;3L;Hi Fly Malta
HFY;5K;Hi Fly
IBE;IB;Iberia
IBS;I2;Iberia Express
ANE;YW;Air Nostrum;Iberia Regional
VLG;VY;Vueling
AEA;UX;Air Europa
VOE;V7;Volotea
IBB;NT;Binter Canarias
PLM;EB;Wamos Air
EVE;E9;Iberojet
PVG;P6;Privilege Style
LAV;AP;AlbaStar
SWT;WT;Swiftair
TAP;TP;TAP Air Portugal;TAP Portugal
PGA;NI;Portugália;TAP Express
RZO;S4;Azores Airlines
NJE;;NetJets Europe
VJT;;VistaJet
SAS;SK;SAS;Scandinavian Airlines/SAS Scandinavian Airlines
NOZ;DY;Norwegian;Norwegian Air Shuttle
NSZ;D8;Norwegian Air Sweden
NBT;N0;Norse Atlantic Airways
WIF;WF;Widerøe;Wideroe
DTR;DX;DAT;Danish Air Transport
JTD;JP;Jettime
VKG;DK;Sunclass Airlines
FXT;W2;Flexflight
FIN;AY;Finnair
ICE;FI;Icelandair
ABD;CC;Air Atlanta Icelandic
BTI;BT;airBaltic
ART;6Y;SmartLynx Airlines
NVD;X9;Avion Express
GJT;GW;GetJet Airlines
MBU;DI;Marabu Airlines
HST;HN;Heston Airlines
LOT;LO;LOT Polish Airlines;LOT
ENT;E4;Enter Air
TVS;QS;Smartwings
CSA;OK;Czech Airlines
CTN;OU;Croatia Airlines
TDR;C3;Trade Air
ASL;JU;Air Serbia
MNE;4O;Air Montenegro
ABN;ZB;Air Albania
ROT;RO;Tarom
HYS;H4;HiSky
FIA;5F;FlyOne
LZB;FB;Bulgaria Air
BUC;H6;European Air Charter
GPX;IV;GP Aviation
AEE;A3;Aegean Airlines
SEH;GQ;Sky Express
CYP;CY;Cyprus Airways
AUI;PS;Ukraine International Airlines
SQP;PQ;SkyUp Airlines
ADB;;Antonov Airlines
AFL;SU;Aeroflot
SDM;FV;Rossiya
SBI;S7;S7 Airlines
VDA;VI;Volga-Dnepr Airlines
ABW;RU;AirBridgeCargo
THY;TK;Turkish Airlines;Turkish Cargo
TKJ;VF;AJet;AnadoluJet
PGT;PC;Pegasus Airlines
SXS;XQ;SunExpress
CAI;XC;Corendon Airlines
CXI;XR;Corendon Airlines Europe
FHY;FH;Freebird Airlines
TWI;TI;Tailwind Airlines
STW;2S;Southwind Airlines
MNB;MB;MNG Airlines
KZU;GO;ULS Airlines Cargo
TGZ;A9;Georgian Airways
AHY;J2;Azerbaijan Airlines
AZG;7L;Silk Way West Airlines
KZR;KC;Air Astana
UZB;HY;Uzbekistan Airways
MFX;C6;My Freighter;Centrum Air
TUA;T5;Turkmenistan Airlines
SMR;SZ;Somon Air
MGL;OM;MIAT Mongolian Airlines
UAE;EK;Emirates;Emirates SkyCargo
ETD;EY;Etihad Airways
FDB;FZ;flydubai
ABY;G9;Air Arabia
QTR;QR;Qatar Airways
QQE;QE;Qatar Executive
GFA;GF;Gulf Air
OMA;WY;Oman Air
KAC;KU;Kuwait Airways
JZR;J9;Jazeera Airways
SVA;SV;Saudia;Saudi Arabian Airlines
KNE;XY;flynas
RXI;RX;Riyadh Air
RJA;RJ;Royal Jordanian
MEA;ME;Middle East Airlines;MEA
ELY;LY;El Al;El Al Israel Airlines
ISR;6H;Israir
AIZ;IZ;Arkia
IAW;IA;Iraqi Airways
IRA;IR;Iran Air
MSR;MS;EgyptAir
MSC;SM;Air Cairo
NIA;NP;Nile Air
NMA;NE;Nesma Airlines
RAM;AT;Royal Air Maroc
MAC;3O;Air Arabia Maroc
DAH;AH;Air Algérie
TAR;TU;Tunisair
LBT;BJ;Nouvelair
ETH;ET;Ethiopian Airlines
KQA;KQ;Kenya Airways
SAA;SA;South African Airways
MAU;MK;Air Mauritius
SEY;HM;Air Seychelles
RWD;WB;RwandAir
AIC;AI;Air India
IGO;6E;IndiGo
PIA;PK;Pakistan International Airlines
ALK;UL;SriLankan Airlines
BYD;B4;beOnd
SIA;SQ;Singapore Airlines
TGW;TR;Scoot
THA;TG;Thai Airways;Thai Airways International
MAS;MH;Malaysia Airlines
GIA;GA;Garuda Indonesia
HVN;VN;Vietnam Airlines
PAL;PR;Philippine Airlines
CPA;CX;Cathay Pacific;Cathay Pacific Airways/Cathay Cargo
CAL;CI;China Airlines
EVA;BR;EVA Air
SJX;JX;Starlux Airlines
TTW;IT;Tigerair Taiwan
CCA;CA;Air China
CAO;CA;Air China Cargo
CES;MU;China Eastern Airlines
CKK;CK;China Cargo Airlines
CSN;CZ;China Southern Airlines
CHH;HU;Hainan Airlines
CSH;FM;Shanghai Airlines
CSZ;ZH;Shenzhen Airlines
CSC;3U;Sichuan Airlines
CXA;MF;XiamenAir;Xiamen Airlines
CUA;KN;China United Airlines
DKH;HO;Juneyao Air;Juneyao Airlines
CSS;O3;SF Airlines
KAL;KE;Korean Air
AAR;OZ;Asiana Airlines
TWB;TW;T'way Air
JAL;JL;Japan Airlines;JAL
ANA;NH;All Nippon Airways
AKX;EH;ANA Wings
ADO;HD;Air Do
JTA;NU;Japan Transocean Air
NTH;;Hokkaido Air System
SKY;BC;Skymark Airlines
NCA;KZ;Nippon Cargo Airlines
QFA;QF;Qantas
QLK;QF;QantasLink
JST;JQ;Jetstar
ANZ;NZ;Air New Zealand
UAL;UA;United Airlines
AAL;AA;American Airlines
DAL;DL;Delta Air Lines
ASA;AS;Alaska Airlines
HAL;HA;Hawaiian Airlines
JBU;B6;JetBlue;JetBlue Airways
SWA;WN;Southwest Airlines
AAY;G4;Allegiant Air
ENY;MQ;Envoy Air
QXE;QX;Horizon Air
OAE;OY;Omni Air International
FDX;FX;FedEx;FedEx Express/Federal Express
UPS;5X;UPS Airlines
GTI;5Y;Atlas Air
CKS;K4;Kalitta Air
NCR;N8;National Airlines
EJA;;NetJets
RCH;;US Air Force;United States Air Force/USAF
ACA;AC;Air Canada
TSC;TS;Air Transat
WJA;WS;WestJet
CJT;W8;Cargojet
AMX;AM;Aeroméxico
VIV;VB;Viva;Viva Aerobus
CMP;CM;Copa Airlines
AVA;AV;Avianca
LAN;LA;LATAM Airlines;LATAM Chile
TAM;JJ;LATAM Brasil;LATAM Airlines Brasil
LCO;UC;LATAM Cargo
AZU;AD;Azul
GLO;G3;GOL
ARG;AR;Aerolíneas Argentinas
NPT;;West Atlantic UK
AAE;;Air Atlanta Europe`;
