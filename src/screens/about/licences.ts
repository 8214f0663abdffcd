import type { HelpSection } from './types';

interface Library {
  name: string;
  packageNames: string[];
  licence: 'MIT' | 'ISC';
  copyright: string;
}

/** A test compares `packageNames` and `licence` with the dependencies in package.json. */
export const LIBRARIES: Library[] = [
  {
    name: 'React and React Native',
    packageNames: ['react', 'react-native'],
    licence: 'MIT',
    copyright: 'Meta Platforms, Inc. and affiliates',
  },
  {
    name: 'React Navigation',
    packageNames: [
      '@react-navigation/bottom-tabs',
      '@react-navigation/native',
      '@react-navigation/native-stack',
    ],
    licence: 'MIT',
    copyright: '2017 React Navigation Contributors',
  },
  { name: 'Legend List', packageNames: ['@legendapp/list'], licence: 'MIT', copyright: '2022 Moo.do LLC' },
  {
    name: 'Lucide',
    packageNames: ['lucide-react-native'],
    licence: 'ISC',
    copyright: '2026 Lucide Icons and Contributors',
  },
  {
    name: 'Feather icons, in Lucide',
    packageNames: [],
    licence: 'MIT',
    copyright: '2013-present Cole Bemis',
  },
  {
    name: 'OP-SQLite',
    packageNames: ['@op-engineering/op-sqlite'],
    licence: 'MIT',
    copyright: '2021 Oscar Franco',
  },
  {
    name: 'React Native Background Actions',
    packageNames: ['react-native-background-actions'],
    licence: 'MIT',
    copyright: '2020 Rapsssito',
  },
  {
    name: 'React Native Safe Area Context',
    packageNames: ['react-native-safe-area-context'],
    licence: 'MIT',
    copyright: '2019 Th3rd Wave',
  },
  {
    name: 'React Native Screens',
    packageNames: ['react-native-screens'],
    licence: 'MIT',
    copyright: '2018 Software Mansion',
  },
  {
    name: 'React Native SVG',
    packageNames: ['react-native-svg'],
    licence: 'MIT',
    copyright: '2015-2016 Horcrux',
  },
  {
    name: 'React Native Toast Message',
    packageNames: ['react-native-toast-message'],
    licence: 'MIT',
    copyright: '2019 Calin Tamas',
  },
  {
    name: 'TanStack Query',
    packageNames: ['@tanstack/react-query'],
    licence: 'MIT',
    copyright: '2021-present Tanner Linsley',
  },
  { name: 'Valibot', packageNames: ['valibot'], licence: 'MIT', copyright: 'Fabian Hiller' },
  {
    name: 'XState',
    packageNames: ['xstate'],
    licence: 'MIT',
    copyright: '2015 David Khourshid',
  },
];

export const LICENCE_SECTIONS: HelpSection[] = [
  {
    title: 'Open-source software in this app',
    entries: LIBRARIES.map(({ name, licence, copyright }) => ({
      title: name,
      subtitle: `${licence} · Copyright © ${copyright}`,
    })),
  },
  {
    title: 'MIT License',
    paragraphs: [
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ],
  },
  {
    title: 'ISC License',
    paragraphs: [
      'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
      'THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
    ],
  },
];
