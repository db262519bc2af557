package link

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/publicsuffix"
	"golang.org/x/text/unicode/norm"
)

// minDistinctiveNameLength keeps the inexact rules away from short names such as "line" and
// "apple", which many unrelated domains contain or differ from by one letter.
const minDistinctiveNameLength = 6

// homoglyphReplacer maps look-alike digits, letter pairs, and Cyrillic, Greek and phonetic letters
// to one Latin letter.
var homoglyphReplacer = strings.NewReplacer(
	"rn", "m", "vv", "w", "0", "o", "1", "l", "i", "l", "3", "e", "5", "s",
	"а", "a", "ь", "b", "с", "c", "ԁ", "d", "е", "e", "һ", "h", "і", "l", "ј", "j", "к", "k", "ӏ", "l",
	"м", "m", "о", "o", "р", "p", "ԛ", "q", "ѕ", "s", "т", "t", "ԝ", "w", "х", "x", "у", "y",
	"α", "a", "ε", "e", "ι", "l", "κ", "k", "ν", "v", "ο", "o", "ρ", "p", "τ", "t", "υ", "u", "χ", "x",
	"ɑ", "a", "ɡ", "g", "ı", "l", "ł", "l", "ø", "o",
)

// brand is the registrable part of an allowed domain, with the skeletons that imitations match.
type brand struct {
	name           string // "google"
	nameSkeleton   string
	domainSkeleton string // of "google.com"
}

func listBrands(allowed domainSet) []brand {
	var brands []brand
	for domain := range allowed {
		if prefix, suffix := splitPublicSuffix(domain); prefix != "" && !isIPAddress(domain) {
			name := getLastLabel(prefix)
			brands = append(brands, brand{
				name:           name,
				nameSkeleton:   buildSkeleton(name),
				domainSkeleton: buildSkeleton(name + "." + suffix),
			})
		}
	}
	return brands
}

// isLookalike reports whether host imitates a brand: g00gle.com, gogle.com, google-help.net or
// line.me.example.net. The exact name under another suffix, such as google.de, is no imitation.
func isLookalike(host string, brands []brand) bool {
	prefix, _ := splitPublicSuffix(host)
	name := getLastLabel(prefix)
	nameSkeleton, prefixSkeleton := buildSkeleton(name), buildSkeleton(prefix)
	return slices.ContainsFunc(brands, func(b brand) bool {
		if name == b.name {
			return false
		}
		if nameSkeleton == b.nameSkeleton || strings.Contains(prefixSkeleton, b.domainSkeleton) {
			return true
		}
		return len(b.name) >= minDistinctiveNameLength &&
			(strings.Contains(prefixSkeleton, b.nameSkeleton) || isWithinOneEdit(nameSkeleton, b.nameSkeleton))
	})
}

// splitPublicSuffix splits www.google.co.th into "www.google" and "co.th".
func splitPublicSuffix(host string) (prefix, suffix string) {
	suffix, _ = publicsuffix.PublicSuffix(host)
	return strings.TrimSuffix(strings.TrimSuffix(host, suffix), "."), suffix
}

// buildSkeleton maps labels that look alike to the same text. Every word is enclosed in dots, so
// that strings.Contains on two skeletons matches whole words only.
func buildSkeleton(labels string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Inherited, character) {
			return -1
		}
		if character == '-' || character == '_' {
			return '.'
		}
		return character
	}, norm.NFD.String(decodeHost(labels)))
	return "." + homoglyphReplacer.Replace(unaccented) + "."
}

// isWithinOneEdit allows one insertion, deletion, substitution or swap of adjacent characters.
func isWithinOneEdit(first, second string) bool {
	left, right := []rune(first), []rune(second)
	for len(left) > 0 && len(right) > 0 && left[0] == right[0] {
		left, right = left[1:], right[1:]
	}
	for len(left) > 0 && len(right) > 0 && left[len(left)-1] == right[len(right)-1] {
		left, right = left[:len(left)-1], right[:len(right)-1]
	}
	isSwap := len(left) == 2 && len(right) == 2 && left[0] == right[1] && left[1] == right[0]
	return isSwap || (len(left) <= 1 && len(right) <= 1)
}
