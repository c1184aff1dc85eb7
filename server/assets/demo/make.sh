#!/bin/sh
# Draws the demo's clips and their posters. Needs ffmpeg with libx264.
set -eu
cd "$(dirname "$0")"

# clip NAME SHAPE GROUND INK: SHAPE is how much ink a pixel (X, Y) has at time T, from 0 to 1.
clip() {
  mix() { echo "$(($2 >> $4 & 255))+$((($3 >> $4 & 255) - ($2 >> $4 & 255)))*val/255"; }
  ffmpeg -v error -y -f lavfi -i 'color=s=360x640:r=15:d=8' \
    -vf "format=gray,geq=lum='255*clip($2,0,1)',format=rgb24,lutrgb=r=$(mix r "$3" "$4" 16):g=$(mix g "$3" "$4" 8):b=$(mix b "$3" "$4" 0)" \
    -c:v libx264 -profile:v main -pix_fmt yuv420p -preset slow -crf 29 -movflags +faststart "$1.mp4"
  ffmpeg -v error -y -i "$1.mp4" -frames:v 1 -q:v 5 "$1.jpg"
}

clip breathe '0.8*clip(95-35*cos(PI*T/4)-hypot(X-180,Y-320),0,1)+0.2*clip(150-hypot(X-180,Y-320),0,1)' 0x7E3055 0xF6E4EC
clip tide '0.4*clip(Y-340-14*sin(X/55+PI*T/4),0,1)+0.6*clip(Y-420-18*sin(X/70-PI*T/4),0,1)' 0xDFF2F7 0x17728A
clip moon 'clip(90-hypot(X-180,Y-300),0,1)*clip(hypot(X-235+25*cos(PI*T/4),Y-275)-85,0,1)' 0x2B2750 0xF6E9C8
